import { router } from 'expo-router';
import Gavel from 'lucide-react-native/icons/gavel';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import type { UserRecord } from '@/api/generated/api.schemas';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/Facts';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { formatDate, formatDateTime, formatNumber } from '@/lib/format';

export function UserDetails({
  record,
  onNavigate,
}: {
  record: UserRecord;
  onNavigate: () => void;
}) {
  const { t } = useTranslation('oversight');
  function openPath(path: string) {
    onNavigate();
    router.push(path);
  }
  return (
    <>
      <Card gap={8}>
        {record.maskedIdentifier !== null && (
          <FactRow label={t('users.identifier')} value={record.maskedIdentifier} />
        )}
        <FactRow label={t('users.joined')} value={formatDate(record.createdAt)} />
        {record.isMinor && <FactRow label={t('users.age')} value={t('users.minor')} />}
        {record.mutedUntil !== null && (
          <FactRow label={t('users.mutedUntil')} value={formatDateTime(record.mutedUntil)} />
        )}
        {record.deletionRequestedAt !== null && (
          <FactRow
            label={t('users.deletionRequested')}
            value={formatDate(record.deletionRequestedAt)}
          />
        )}
        <FactRow label={t('users.openCases')} value={formatNumber(record.openCaseCount)} />
        <FactRow label={t('users.filedReports')} value={formatNumber(record.filedReportCount)} />
        <FactRow label={t('users.upheldReports')} value={formatNumber(record.upheldReportCount)} />
      </Card>
      <ListGroup>
        {record.role !== 'staff' && (
          <ListRow
            icon={Gavel}
            title={t('users.history')}
            onPress={() => openPath(`/console/users/${record.id}/sanction`)}
          />
        )}
        <ListRow
          icon={ScrollText}
          title={t('audit.title')}
          onPress={() => openPath(`/console/audit-log?search=${record.id}`)}
        />
        {record.role === 'star' && (
          <ListRow
            icon={Star}
            title={t('users.starProfile')}
            onPress={() => openPath(`/stars/${record.id}`)}
          />
        )}
      </ListGroup>
    </>
  );
}
