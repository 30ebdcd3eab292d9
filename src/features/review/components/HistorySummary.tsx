import { useTranslation } from 'react-i18next';
import type { UserModerationHistory } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { StatusPill } from '@/components/ui/Pill';
import { HStack, VStack } from '@/components/ui/Stack';
import { UserName } from '@/components/ui/UserName';

function RestrictionPill({ history: { restrictions } }: { history: UserModerationHistory }) {
  const { t } = useTranslation('review');
  const { accountStatus, mutedUntil, violationCount } = restrictions;
  if (accountStatus !== 'active')
    return <StatusPill label={t(`history.${accountStatus}`)} tone="danger" />;
  if (mutedUntil) return <StatusPill label={t('history.muted')} tone="accent" />;
  if (violationCount === 0) return <StatusPill label={t('history.clean')} tone="success" />;
  return <StatusPill label={t('history.violations', { count: violationCount })} tone="warning" />;
}

export function HistorySummary({ history }: { history: UserModerationHistory }) {
  const { t } = useTranslation('review');
  const facts = [
    t('history.joined', { createdAt: history.createdAt }),
    t('history.removals', { count: history.removalCount }),
  ];
  return (
    <HStack gap={12}>
      <Avatar user={history.user} size={44} />
      <VStack isFlexible>
        <HStack justify="space-between" gap={4} wraps>
          <UserName user={history.user} />
          <RestrictionPill history={history} />
        </HStack>
        <AppText variant="caption" color="textTertiary">
          {facts.join(' · ')}
        </AppText>
      </VStack>
    </HStack>
  );
}
