import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import type { Audition, AuditionJudgingProgress } from '@/api/generated/api.schemas';
import { publishAuditionRound } from '@/api/generated/auditions';
import { useAction } from '@/api/useAction';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/Notice';
import { confirmAction } from '@/stores/dialogStore';
import { auditionKeys, useAuditionStatus } from '../hooks/useAuditions';

interface PublishActionBarProps {
  audition: Audition;
  progress: AuditionJudgingProgress;
}

/** Leads to the next video while any is undecided, and then publishes the round. */
export function PublishActionBar({ audition, progress }: PublishActionBarProps) {
  const { t } = useTranslation('auditions');
  const { id, currentRound: round, roundCount, closesAt } = audition;
  const isClosed = useAuditionStatus(audition) === 'judging';
  const publication = useAction(() => publishAuditionRound(id, round), {
    invalidates: [auditionKeys.all],
    successMessage: t('publish.done'),
  });

  if (progress.undecidedCount > 0) {
    return (
      <ActionBar>
        <Button
          label={t('judging.start')}
          icon={Play}
          isFlexible
          onPress={() => router.push(`/console/auditions/${id}/judge`)}
        />
      </ActionBar>
    );
  }

  const outcome = t(round === roundCount ? 'publish.winners' : 'publish.shortlist', {
    count: progress.shortlistedCount,
  });
  const confirmation = {
    title: t('publish.title', { round }),
    message: `${progress.shortlistedCount === 0 ? t('publish.nobody') : outcome} ${t('publish.message')}`,
    confirmLabel: t('publish.confirm'),
  };
  return (
    <ActionBar
      header={!isClosed && <IconText icon={Clock} text={t('publish.notBefore', { closesAt })} />}
    >
      <Button
        label={t('publish.action')}
        isFlexible
        isDisabled={!isClosed || progress.inReviewCount > 0}
        isLoading={publication.isPending}
        onPress={() => confirmAction(confirmation, publication.run)}
      />
    </ActionBar>
  );
}
