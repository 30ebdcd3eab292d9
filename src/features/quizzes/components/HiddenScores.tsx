import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

export function HiddenScores({ onReveal }: { onReveal: () => void }) {
  const { t } = useTranslation('quizzes');
  return (
    <EmptyState
      icon={EyeOff}
      title={t('hidden.scoresTitle')}
      message={t('hidden.scoresMessage')}
      action={{ label: t('hidden.showScores'), onPress: onReveal }}
    />
  );
}
