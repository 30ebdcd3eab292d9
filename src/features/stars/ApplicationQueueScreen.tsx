import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import type { ApprovalInput, PendingStarApplication } from '@/api/generated/api.schemas';
import { decideStarApplication } from '@/api/generated/stars';
import { CONSOLE_KEY } from '@/api/sharedKeys';
import { useAction } from '@/api/useAction';
import { ApprovalButtons } from '@/components/ApprovalButtons';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { StatusPill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { HStack } from '@/components/ui/Stack';
import { Byline } from '@/components/ui/UserName';
import { MediaGallery } from '@/features/media/components/MediaGallery';
import { formatRelativeTime } from '@/lib/format';
import { navigateBack } from '@/lib/navigation';
import { starKeys, usePendingApplications } from './hooks/useStars';

function ApplicationCard({ application }: { application: PendingStarApplication }) {
  const { t } = useTranslation(['stars', 'common']);
  const decision = useAction(
    (approval: ApprovalInput) => decideStarApplication(application.id, approval),
    {
      invalidates: [starKeys.all, CONSOLE_KEY],
      successMessage: t('common:approval.decided'),
    },
  );
  return (
    <Card testID={`application-${application.id}`}>
      <HStack justify="space-between">
        <Byline
          user={application.applicant}
          subtitle={`${application.occupation} · ${formatRelativeTime(application.appliedAt)}`}
        />
        <StatusPill label={t(`common:fields.${application.field}`)} tone="warning" />
      </HStack>
      <AppText color="textSecondary">{application.bio}</AppText>
      <MediaGallery assets={application.proofs} />
      <ApprovalButtons
        approveLabel={t('queue.verify')}
        isPending={decision.isPending}
        onDecide={decision.run}
      />
    </Card>
  );
}

export function ApplicationQueueScreen() {
  const { t } = useTranslation(['stars', 'common']);
  return (
    <Screen eyebrow={t('common:staffConsole')} title={t('queue.title')} layout="fill">
      <PagedList
        query={usePendingApplications()}
        skeleton={{ heights: [420] }}
        renderItem={(application) => (
          <ApplicationCard key={application.id} application={application} />
        )}
        empty={{
          icon: BadgeCheck,
          title: t('queue.emptyTitle'),
          message: t('queue.emptyMessage'),
          action: { label: t('common:goBack'), onPress: navigateBack },
        }}
      />
    </Screen>
  );
}
