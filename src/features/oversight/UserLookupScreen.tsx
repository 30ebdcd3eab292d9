import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserRecord } from '@/api/generated/api.schemas';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { StatusPill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { SearchField } from './components/SearchField';
import { UserDetails } from './components/UserDetails';
import { useUserRecords } from './hooks/useOversight';

const STATUS_TONES = {
  muted: 'warning',
  deleted: 'neutral',
  suspended: 'danger',
  banned: 'danger',
} as const;

function getDisplayStatus({ accountStatus, deletionRequestedAt, mutedUntil }: UserRecord) {
  if (accountStatus !== 'active') return accountStatus;
  if (deletionRequestedAt !== null) return 'deleted';
  return mutedUntil === null ? 'active' : 'muted';
}

function UserRow({ record, onPress }: { record: UserRecord; onPress: () => void }) {
  const { t } = useTranslation('oversight');
  const status = getDisplayStatus(record);
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar user={record.user} />}
        title={record.user.displayName || t('users.unnamed')}
        subtitle={[t(`users.roles.${record.role}`), record.maskedIdentifier]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          status === 'active' ? undefined : (
            <StatusPill label={t(`users.statuses.${status}`)} tone={STATUS_TONES[status]} />
          )
        }
        onPress={onPress}
      />
    </ListGroup>
  );
}

export function UserLookupScreen() {
  const { t } = useTranslation(['oversight', 'common']);
  const [searchText, setSearchText] = useState('');
  const [openRecord, setOpenRecord] = useState<UserRecord>();
  const closeRecord = () => setOpenRecord(undefined);
  return (
    <Screen
      eyebrow={t('common:staffConsole')}
      title={t('users.title')}
      layout="fill"
      toolbar={
        <SearchField label={t('users.search')} value={searchText} onChangeText={setSearchText} />
      }
    >
      <PagedList
        query={useUserRecords(useDebouncedValue(searchText.trim()))}
        gap={8}
        skeleton={{ heights: [64, 64, 64, 64] }}
        renderItem={(record) => <UserRow record={record} onPress={() => setOpenRecord(record)} />}
        empty={{
          icon: UserSearch,
          title: t('users.emptyTitle'),
          message: t('users.emptyMessage'),
          action: { label: t('clearSearch'), onPress: () => setSearchText('') },
        }}
      />
      <Sheet
        isOpen={openRecord !== undefined}
        onClose={closeRecord}
        eyebrow={
          openRecord &&
          `${t(`users.roles.${openRecord.role}`)} · ${t(`users.statuses.${getDisplayStatus(openRecord)}`)}`
        }
        title={openRecord?.user.displayName || t('users.unnamed')}
      >
        {openRecord && <UserDetails record={openRecord} onNavigate={closeRecord} />}
      </Sheet>
    </Screen>
  );
}
