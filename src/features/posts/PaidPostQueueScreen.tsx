import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import type { ApprovalInput, PaidPostRevision } from '@/api/generated/api.schemas';
import { decidePaidPost } from '@/api/generated/paid-posts';
import { CONSOLE_KEY } from '@/api/sharedKeys';
import { useAction } from '@/api/useAction';
import { ApprovalButtons } from '@/components/ApprovalButtons';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { PricePill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { Byline } from '@/components/ui/UserName';
import { MediaGallery } from '@/features/media/components/MediaGallery';
import { formatMoney, formatRelativeTime } from '@/lib/format';
import { navigateBack } from '@/lib/navigation';
import { postKeys, usePendingPaidPosts } from './hooks/usePosts';

function RevisionCard({ revision }: { revision: PaidPostRevision }) {
  const { t } = useTranslation(['posts', 'common']);
  const submittedAt = revision.submittedAt ?? '';
  const decision = useAction(
    (approval: ApprovalInput) => decidePaidPost(revision.id, { submittedAt, approval }),
    {
      invalidates: [postKeys.all, CONSOLE_KEY],
      successMessage: t('common:approval.decided'),
    },
  );
  return (
    <Card testID={`revision-${revision.id}`}>
      <HStack justify="space-between">
        <Byline
          user={revision.star}
          subtitle={`${t(revision.isEdit ? 'queue.edit' : 'queue.new')} · ${formatRelativeTime(submittedAt)}`}
        />
        <PricePill label={formatMoney(revision.priceCents)} />
      </HStack>
      <MediaGallery assets={revision.images} />
      <VStack gap={2}>
        <AppText variant="title3">{revision.title}</AppText>
        {revision.caption !== '' && <AppText color="textSecondary">{revision.caption}</AppText>}
      </VStack>
      <ApprovalButtons
        approveLabel={t('queue.approve')}
        isPending={decision.isPending}
        onDecide={decision.run}
      />
    </Card>
  );
}

export function PaidPostQueueScreen() {
  const { t } = useTranslation(['posts', 'common']);
  return (
    <Screen eyebrow={t('common:staffConsole')} title={t('paidPosts')} layout="fill">
      <PagedList
        query={usePendingPaidPosts()}
        skeleton={{ heights: [440] }}
        renderItem={(revision) => <RevisionCard key={revision.id} revision={revision} />}
        empty={{
          icon: CircleCheck,
          title: t('queue.emptyTitle'),
          message: t('queue.emptyMessage'),
          action: { label: t('common:goBack'), onPress: navigateBack },
        }}
      />
    </Screen>
  );
}
