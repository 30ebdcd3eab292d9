import { router } from 'expo-router';
import Bot from 'lucide-react-native/icons/bot';
import Clock from 'lucide-react-native/icons/clock';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AccountDecision } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { IconText } from '@/components/ui/Notice';
import { StatusPill } from '@/components/ui/Pill';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { HStack, VStack } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { colors, radii } from '@/constants/theme';

type DecisionProps = { decision: AccountDecision };

function getSubject({ targetType, source }: AccountDecision) {
  if (targetType === 'profile') return source === 'staff' ? 'account' : 'profile';
  if (targetType === 'call' || targetType === 'upload') return targetType;
  if (targetType === 'group_message' || targetType === 'qa_message') return 'message';
  return targetType === 'activity' || targetType === 'paid_post' ? 'post' : 'content';
}

function getProcessKey({ isAutomatic, isAutoHidden, source }: AccountDecision) {
  if (isAutomatic) return 'automatic';
  if (source === 'held_text') return 'held';
  if (isAutoHidden) return 'autoHidden';
  return source === 'report' ? 'reported' : 'staff';
}

function QuotedContent({ decision: { text, previewUrls, groupName } }: DecisionProps) {
  const { t } = useTranslation('sanctions');
  if (text === '' && previewUrls.length === 0) return null;
  return (
    <VStack gap={6} style={styles.quote}>
      {previewUrls.length > 0 && (
        <HStack wraps>
          {previewUrls.map((url) => (
            <RemoteImage key={url} url={url} alt={t('decision.preview')} style={styles.preview} />
          ))}
        </HStack>
      )}
      {text !== '' && <AppText color="textSecondary">{t('decision.quote', { text })}</AppText>}
      {groupName !== null && (
        <AppText variant="footnote" color="textTertiary">
          {t('decision.location', { groupName })}
        </AppText>
      )}
    </VStack>
  );
}

function RuleExplanation({ decision: { rule, note } }: DecisionProps) {
  const { t } = useTranslation('sanctions');
  return (
    <VStack gap={2} align="flex-start">
      <AppText variant="label" color="textTertiary">
        {t('decision.rule')}
      </AppText>
      <AppText variant="bodyStrong">{t(`rules.${rule}.title`)}</AppText>
      <AppText variant="caption" color="textSecondary">
        {t(`rules.${rule}.summary`)}
      </AppText>
      {note !== '' && <AppText variant="caption">{t('decision.note', { note })}</AppText>}
      <TextLink
        label={t('readRules')}
        color="textPrimary"
        isUnderlined
        onPress={() => router.push('/legal/rules')}
      />
    </VStack>
  );
}

export function DecisionCard({ decision }: DecisionProps) {
  const { t } = useTranslation('sanctions');
  const { sanction, sanctionEndsAt, isReversed, isAutomatic, createdAt } = decision;
  const subject = getSubject(decision);
  const isContentDecision = !['account', 'profile', 'call'].includes(subject);
  const outcome = isContentDecision ? 'removed' : 'violation';
  return (
    <Card>
      <VStack gap={4}>
        <HStack>
          <AppText variant="label" color="textTertiary" isFlexible>
            {t('decision.date', { createdAt })}
          </AppText>
          <StatusPill
            label={t(`decision.outcomes.${isReversed ? 'reversed' : outcome}`)}
            tone={isReversed ? 'success' : 'danger'}
          />
        </HStack>
        <AppText role="heading" variant="title3">
          {t(`decision.titles.${subject}`)}
        </AppText>
      </VStack>
      <QuotedContent decision={decision} />
      <Divider />
      <RuleExplanation decision={decision} />
      <Divider />
      <VStack gap={8}>
        {!isReversed && (
          <IconText icon={Clock} text={t(`effects.${sanction ?? 'none'}`, { sanctionEndsAt })} />
        )}
        <IconText
          icon={isAutomatic ? Bot : UserCheck}
          text={t(`decision.process.${getProcessKey(decision)}`)}
        />
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  quote: { padding: 12, borderRadius: radii.medium, backgroundColor: colors.input },
  preview: { width: 56, height: 56, borderRadius: radii.small },
});
