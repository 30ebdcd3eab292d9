import { useQueryClient } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import type { Audition } from '@/api/generated/api.schemas';
import { setAuditionShowcase } from '@/api/generated/auditions';
import { useAction } from '@/api/useAction';
import { ListGroup, SwitchRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { auditionKeys, getCurrentRound } from '../hooks/useAuditions';
import { ENTRY_TONES } from './AuditionCard';

const ENTRY_ICONS = {
  submitted: CircleCheck,
  shortlisted: Sparkles,
  eliminated: Heart,
  winner: Trophy,
};

function ShowcaseSwitch({ audition }: { audition: Audition }) {
  const { t } = useTranslation('auditions');
  const queryClient = useQueryClient();
  const showcasing = useAction(
    (isShowcased: boolean) => setAuditionShowcase(audition.id, { isShowcased }),
    {
      onSuccess: (updatedAudition) =>
        queryClient.setQueryData(auditionKeys.audition(audition.id), updatedAudition),
    },
  );
  return (
    <ListGroup>
      <SwitchRow
        icon={Eye}
        title={t('showcase.title')}
        subtitle={t('showcase.message')}
        value={
          showcasing.isPending ? showcasing.input === true : audition.entry?.isShowcased === true
        }
        onChange={showcasing.run}
      />
    </ListGroup>
  );
}

/** Where the viewer's own entry stands. */
export function EntryStatus({ audition, isOpen }: { audition: Audition; isOpen: boolean }) {
  const { t } = useTranslation('auditions');
  const { entry, closesAt } = audition;
  if (!entry) return null;
  const { status, round } = entry;
  const visibility = getCurrentRound(audition)?.submission?.visibility;

  if (status === 'submitted' && (visibility === 'rejected' || visibility === 'removed')) {
    const message = t(
      isOpen && visibility === 'rejected' ? 'entry.rejected.replace' : 'entry.rejected.final',
    );
    return (
      <Notice
        icon={CircleAlert}
        tone="danger"
        title={t('entry.rejected.title')}
        message={message}
      />
    );
  }
  const isAwaitingResults = !isOpen && (status === 'submitted' || status === 'shortlisted');
  return (
    <>
      <Notice
        icon={ENTRY_ICONS[status]}
        tone={ENTRY_TONES[status]}
        title={t(`entry.${status}.title`, { round })}
        message={
          isAwaitingResults
            ? t('entry.awaitingResults')
            : t(`entry.${status}.message`, { closesAt })
        }
      />
      {status === 'winner' && <ShowcaseSwitch audition={audition} />}
    </>
  );
}
