import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import type { AccountDecision } from '@/api/generated/api.schemas';
import { Notice } from '@/components/ui/Notice';

const APPEAL_STYLES = {
  open: { icon: Hourglass, tone: 'warning' },
  granted: { icon: CircleCheck, tone: 'success' },
  denied: { icon: Scale, tone: 'neutral' },
} as const;

/** The state of a decision's appeal, or the invitation to make one. */
export function AppealStatus({
  decision: { appeal, canAppeal, appealDeadline },
}: {
  decision: AccountDecision;
}) {
  const { t } = useTranslation('sanctions');
  if (appeal) {
    const message =
      appeal.reply === ''
        ? t(`appeal.${appeal.status}.message`)
        : t('decision.note', { note: appeal.reply });
    return (
      <Notice
        {...APPEAL_STYLES[appeal.status]}
        title={t(`appeal.${appeal.status}.title`)}
        message={message}
      />
    );
  }
  if (!canAppeal) return null;
  return (
    <Notice
      icon={Scale}
      title={t('appeal.invitation')}
      message={appealDeadline ? t('appeal.deadline', { appealDeadline }) : t('appeal.noDeadline')}
    />
  );
}
