import { useTranslation } from 'react-i18next';
import type { CaseDecision } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { VStack } from '@/components/ui/Stack';

type RemovalFields = Pick<CaseDecision, 'rule' | 'note' | 'sanction' | 'sanctionEndsAt'>;

/** The rule, sanction and note of a decision, above a line that says who made it or when. */
export function DecisionSummary({ decision, byline }: { decision: RemovalFields; byline: string }) {
  const { t } = useTranslation(['review', 'sanctions']);
  const { rule, note, sanction, sanctionEndsAt } = decision;
  return (
    <VStack gap={2}>
      {rule && (
        <>
          <AppText variant="bodyStrong">{t(`sanctions:rules.${rule}.title`)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`sanctions:effects.${sanction ?? 'none'}`, { sanctionEndsAt })}
          </AppText>
        </>
      )}
      {note !== '' && <AppText variant="caption">{t('quote', { text: note })}</AppText>}
      <AppText variant="footnote" color="textTertiary">
        {byline}
      </AppText>
    </VStack>
  );
}
