import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { CaseDetail } from '@/api/generated/api.schemas';
import { Notice } from '@/components/ui/Notice';
import { StatusPill } from '@/components/ui/Pill';
import { HStack } from '@/components/ui/Stack';
import { useHasPassed } from '@/lib/useServerTime';

/** The item's present state, the deadline, and anything that calls for extra care. */
export function CaseNotices({ detail }: { detail: CaseDetail }) {
  const { t } = useTranslation(['review', 'common']);
  const { visibility, dueAt, coordinationSignals } = detail;
  const isOverdue = useHasPassed(dueAt);
  return (
    <>
      <HStack wraps>
        {visibility && visibility !== 'visible' && (
          <StatusPill
            icon={EyeOff}
            label={
              visibility === 'hidden' && detail.isAutoHidden
                ? t('facts.autoHidden')
                : t(`common:visibility.${visibility}`)
            }
          />
        )}
        {detail.status === 'open' && (
          <StatusPill
            icon={Clock}
            label={isOverdue ? t('facts.overdue') : t('facts.due', { dueAt })}
            tone={isOverdue ? 'danger' : 'neutral'}
          />
        )}
      </HStack>
      {detail.isQuarantined && (
        <Notice
          icon={Lock}
          tone="danger"
          title={t('quarantine.title')}
          message={t('quarantine.message')}
        />
      )}
      {coordinationSignals.length > 0 && (
        <Notice
          icon={Users}
          tone="warning"
          title={t('coordination.title')}
          message={coordinationSignals.map((signal) => t(`coordination.${signal}`)).join(' ')}
        />
      )}
    </>
  );
}
