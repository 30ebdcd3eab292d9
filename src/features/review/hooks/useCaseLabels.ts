import { useTranslation } from 'react-i18next';
import type { CaseSummary } from '@/api/generated/api.schemas';

/** Why the case exists, and what it is about. */
export function useCaseLabels({ category, queue, targetType, groupName }: CaseSummary) {
  const { t } = useTranslation(['review', 'reports']);
  return {
    title: category ? t(`reports:categories.${category}`) : t(`caseTitles.${queue}`),
    subtitle: groupName === null ? t(`targetTypes.${targetType}`) : t('messageIn', { groupName }),
  };
}
