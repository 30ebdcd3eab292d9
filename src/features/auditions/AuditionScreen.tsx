import { router, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import type { Audition, AuditionStatus } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactColumns } from '@/components/ui/Facts';
import { Hero } from '@/components/ui/Hero';
import { IconButton } from '@/components/ui/IconButton';
import { IconText, Notice } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { openReportSheet } from '@/features/reports/reportStore';
import { formatDay, formatNumber } from '@/lib/format';
import { navigateBack } from '@/lib/navigation';
import { shareLink } from '@/lib/shareLink';
import { useAccount } from '@/stores/authStore';
import { showActionMenu } from '@/stores/dialogStore';
import { EntryStatus } from './components/EntryStatus';
import { RoundTimeline } from './components/RoundTimeline';
import { Winners } from './components/Winners';
import { getCurrentRound, useAudition, useAuditionStatus } from './hooks/useAuditions';

/** What the viewer can send in the current round, if anything. */
function getVideoAction(audition: Audition): 'enter' | 'send' | 'replace' | undefined {
  const { entry, currentRound } = audition;
  if (!entry) return currentRound === 1 ? 'enter' : undefined;
  if (entry.status === 'shortlisted') return 'send';
  const isRemoved = getCurrentRound(audition)?.submission?.visibility === 'removed';
  return entry.status === 'submitted' && !isRemoved ? 'replace' : undefined;
}

function AuditionActionBar({ audition, status }: { audition: Audition; status: AuditionStatus }) {
  const { t } = useTranslation(['auditions', 'common']);
  const { role, isAdult } = useAccount();
  const action = getVideoAction(audition);
  if (role === 'staff') {
    const openRound = () => router.push(`/console/auditions/${audition.id}`);
    return (
      <ActionBar>
        <Button label={t('actions.manage')} isFlexible onPress={openRound} />
      </ActionBar>
    );
  }
  return (
    <ActionBar header={!isAdult && <IconText icon={Info} text={t('common:errors.adults_only')} />}>
      <Button
        label={
          status === 'open' && action
            ? t(`actions.${action}`, { round: audition.currentRound })
            : t('status.upcoming', { opensAt: audition.opensAt })
        }
        icon={Video}
        variant={action === 'replace' ? 'secondary' : 'primary'}
        isFlexible
        isDisabled={!isAdult || status !== 'open'}
        onPress={() => router.push(`/auditions/${audition.id}/video`)}
      />
    </ActionBar>
  );
}

function AuditionMenuButton({ audition: { id, title } }: { audition: Audition }) {
  const { t } = useTranslation();
  const isStaff = useAccount().role === 'staff';
  const openMenu = () =>
    showActionMenu([
      { label: t('share'), icon: Share, onPress: () => shareLink(title, `/auditions/${id}`) },
      !isStaff && {
        label: t('report'),
        icon: Flag,
        isDestructive: true,
        onPress: () =>
          openReportSheet({
            targetType: 'audition',
            targetId: id,
            text: title,
            onReported: navigateBack,
          }),
      },
    ]);
  return <IconButton icon={Ellipsis} label={t('more')} variant="overlay" onPress={openMenu} />;
}

function AuditionDetails({
  audition,
  onRefresh,
}: {
  audition: Audition;
  onRefresh: () => Promise<unknown>;
}) {
  const { t } = useTranslation(['auditions', 'common']);
  const status = useAuditionStatus(audition);
  const isStaff = useAccount().role === 'staff';
  const { cover, title, currentRound, roundCount, entry } = audition;
  const canSendVideo =
    (status === 'open' || status === 'upcoming') && getVideoAction(audition) !== undefined;
  const isClosedToViewer = !entry && !canSendVideo && !isStaff && status !== 'completed';
  const facts = [
    { label: t('facts.round'), value: t('facts.roundValue', { round: currentRound, roundCount }) },
    { label: t('facts.deadline'), value: formatDay(audition.closesAt) },
    { label: t('facts.entrants'), value: formatNumber(audition.entrantCount) },
    { label: t('facts.fee'), value: t('facts.free') },
  ];
  return (
    <Screen
      title={title}
      onRefresh={onRefresh}
      headerRight={<AuditionMenuButton audition={audition} />}
      footer={
        (isStaff ? status !== 'completed' : canSendVideo) && (
          <AuditionActionBar audition={audition} status={status} />
        )
      }
      hero={
        <Hero
          imageUrl={cover.mediumUrl}
          blurhash={cover.blurhash}
          height={300}
          eyebrow={t('eyebrow', { field: t(`common:fields.${audition.field}`) })}
          title={title}
        />
      }
    >
      <AppText color="textSecondary">{audition.brief}</AppText>
      <Card>
        <FactColumns facts={facts} />
      </Card>
      <EntryStatus audition={audition} isOpen={status === 'open'} />
      {isClosedToViewer && (
        <Notice icon={Lock} title={t('closed.title')} message={t('closed.message')} />
      )}
      {status === 'completed' && <Winners audition={audition} />}
      <Section title={t('rounds')}>
        <RoundTimeline audition={audition} />
      </Section>
      <IconText icon={ShieldCheck} tone="success" text={t('privacy')} />
    </Screen>
  );
}

export function AuditionScreen() {
  const { auditionId } = useLocalSearchParams<{ auditionId: string }>();
  const query = useAudition(auditionId);
  return (
    <QueryScreen query={query}>
      {(audition) => <AuditionDetails audition={audition} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
