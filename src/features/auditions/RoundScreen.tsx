import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  Audition,
  AuditionSubmission,
  ListAuditionSubmissionsDecision,
} from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CoverCard } from '@/components/ui/CoverCard';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { StatusPill } from '@/components/ui/Pill';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { Tabs } from '@/components/ui/Tabs';
import { formatDuration } from '@/lib/format';
import { PublishActionBar } from './components/PublishActionBar';
import {
  getCurrentRound,
  useAudition,
  useAuditionStatus,
  useJudgingProgress,
  useSubmissionList,
} from './hooks/useAuditions';

const TABS = [
  { value: 'undecided', countName: 'undecidedCount' },
  { value: 'shortlist', countName: 'shortlistedCount' },
  { value: 'eliminate', countName: 'eliminatedCount' },
] as const;

function SubmissionTile({
  auditionId,
  submission,
}: {
  auditionId: string;
  submission: AuditionSubmission;
}) {
  const { t } = useTranslation('auditions');
  const { id, video, decision, entryNumber } = submission;
  const query = `decision=${decision ?? 'undecided'}&submissionId=${id}`;
  return (
    <CoverCard
      imageUrl={video.smallUrl}
      blurhash={video.blurhash}
      height={200}
      onPress={() => router.push(`/console/auditions/${auditionId}/judge?${query}`)}
      header={
        <StatusPill icon={Play} label={formatDuration(video.durationMs ?? 0)} tone="overlay" />
      }
    >
      <AppText variant="productName">{t('judging.entryNumber', { entryNumber })}</AppText>
    </CoverCard>
  );
}

function RoundSummary({ audition, inReviewCount }: { audition: Audition; inReviewCount: number }) {
  const { t } = useTranslation('auditions');
  const status = useAuditionStatus(audition);
  const { opensAt, closesAt } = audition;
  return (
    <VStack gap={8}>
      <Card gap={6}>
        <AppText variant="label" color="textTertiary">
          {t(`status.${status}`, { opensAt, closesAt })}
        </AppText>
        <AppText>{getCurrentRound(audition)?.task}</AppText>
      </Card>
      {inReviewCount > 0 && (
        <ListGroup>
          <ListRow
            icon={ShieldCheck}
            tone="warning"
            title={t('judging.inReview')}
            subtitle={t('judging.inReviewHint')}
            count={inReviewCount}
            onPress={() => router.push('/console/uploads')}
          />
        </ListGroup>
      )}
    </VStack>
  );
}

function CurrentRound({ audition }: { audition: Audition }) {
  const { t } = useTranslation(['auditions', 'common']);
  const [decision, setDecision] = useState<ListAuditionSubmissionsDecision>('undecided');
  const progress = useJudgingProgress(audition.id).data;
  const options = TABS.map(({ value, countName }) => ({
    value,
    label: t(`judging.${value}.tab`),
    count: progress?.[countName],
  }));
  const openEditor = () => router.push(`/console/audition?auditionId=${audition.id}`);
  return (
    <Screen
      layout="fill"
      eyebrow={t('roundOf', { round: audition.currentRound, roundCount: audition.roundCount })}
      title={audition.title}
      headerRight={<IconButton icon={Pencil} label={t('common:edit')} onPress={openEditor} />}
      toolbar={<Tabs options={options} value={decision} onChange={setDecision} />}
      footer={progress && <PublishActionBar audition={audition} progress={progress} />}
    >
      <PagedList
        query={useSubmissionList(audition.id, decision)}
        renderItem={(submission) => (
          <SubmissionTile auditionId={audition.id} submission={submission} />
        )}
        header={<RoundSummary audition={audition} inReviewCount={progress?.inReviewCount ?? 0} />}
        columnCount={2}
        skeleton={{ heights: [200, 200] }}
        empty={{
          icon: Clapperboard,
          title: t(`judging.${decision}.emptyTitle`),
          message: t(`judging.${decision}.emptyMessage`),
        }}
      />
    </Screen>
  );
}

/** Staff's view of the round in progress. A completed audition has only its public page. */
export function RoundScreen() {
  const { auditionId } = useLocalSearchParams<{ auditionId: string }>();
  return (
    <QueryScreen query={useAudition(auditionId)}>
      {(audition) =>
        audition.status === 'completed' ? (
          <Redirect href={`/auditions/${auditionId}`} />
        ) : (
          <CurrentRound audition={audition} />
        )
      }
    </QueryScreen>
  );
}
