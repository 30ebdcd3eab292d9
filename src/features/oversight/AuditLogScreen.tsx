import { useLocalSearchParams } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AuditEntry } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ChipGroup } from '@/components/ui/Chip';
import { FactRow } from '@/components/ui/Facts';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { VStack } from '@/components/ui/Stack';
import { i18n } from '@/i18n';
import { formatDateTime, formatRelativeTime } from '@/lib/format';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { SearchField } from './components/SearchField';
import { useAuditEntries } from './hooks/useOversight';

const FILTER_SUBJECTS = ['case', 'appeal', 'sanction', 'upload', 'term', 'quiz'] as const;

/** `upload.approve` reads "Approved an upload". A word without a translation shows as it is. */
function describeAction(action: string): string {
  const [subject = '', verb = ''] = action.split('.');
  const translateWord = (group: string, word: string) =>
    i18n.t(`audit.${group}.${word}`, { ns: 'oversight', defaultValue: word.replaceAll('_', ' ') });
  return `${translateWord('verbs', verb)} ${translateWord('subjects', subject)}`;
}

function EntryRow({
  entry: { action, actor, targetUser, createdAt },
  onPress,
}: {
  entry: AuditEntry;
  onPress: () => void;
}) {
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar user={actor} />}
        title={[describeAction(action), targetUser?.displayName].filter(Boolean).join(' · ')}
        subtitle={`${actor.displayName} · ${formatRelativeTime(createdAt)}`}
        onPress={onPress}
      />
    </ListGroup>
  );
}

function EntryDetails({ entry, onShowHistory }: { entry: AuditEntry; onShowHistory: () => void }) {
  const { t } = useTranslation('oversight');
  const details = Object.entries(entry.details).filter(([, value]) => value !== null);
  return (
    <>
      <VStack gap={8}>
        <FactRow label={t('audit.actor')} value={entry.actor.displayName} />
        {entry.targetUser && (
          <FactRow label={t('audit.targetUser')} value={entry.targetUser.displayName} />
        )}
        {details.map(([name, value]) => (
          <FactRow key={name} label={name} value={String(value)} />
        ))}
        <AppText variant="numberSmall" color="textTertiary" selectable>
          {entry.targetId}
        </AppText>
      </VStack>
      <Button label={t('audit.showHistory')} variant="secondary" onPress={onShowHistory} />
    </>
  );
}

export function AuditLogScreen() {
  const { t } = useTranslation(['oversight', 'common']);
  const [searchText, setSearchText] = useState(
    useLocalSearchParams<{ search?: string }>().search ?? '',
  );
  const [subject, setSubject] = useState<string>();
  const [openEntry, setOpenEntry] = useState<AuditEntry>();
  const search = useDebouncedValue(searchText.trim());
  const options = [
    { value: undefined, label: t('common:all') },
    ...FILTER_SUBJECTS.map((value) => ({ value, label: t(`audit.filters.${value}`) })),
  ];

  function resetFilters(nextSearchText: string) {
    setSearchText(nextSearchText);
    setSubject(undefined);
    setOpenEntry(undefined);
  }

  const isFiltered = search !== '' || subject !== undefined;
  const toolbar = (
    <>
      <SearchField label={t('audit.search')} value={searchText} onChangeText={setSearchText} />
      <ChipGroup options={options} value={subject} onChange={setSubject} />
    </>
  );
  return (
    <Screen
      eyebrow={t('common:staffConsole')}
      title={t('audit.title')}
      layout="fill"
      toolbar={toolbar}
    >
      <PagedList
        query={useAuditEntries(search, subject)}
        gap={8}
        skeleton={{ heights: [64, 64, 64, 64] }}
        renderItem={(entry) => <EntryRow entry={entry} onPress={() => setOpenEntry(entry)} />}
        empty={{
          icon: ScrollText,
          title: t('audit.emptyTitle'),
          message: t(isFiltered ? 'audit.emptyFiltered' : 'audit.emptyMessage'),
          action: isFiltered
            ? { label: t('clearSearch'), onPress: () => resetFilters('') }
            : undefined,
        }}
      />
      <Sheet
        isOpen={openEntry !== undefined}
        onClose={() => setOpenEntry(undefined)}
        eyebrow={openEntry?.action}
        title={openEntry && describeAction(openEntry.action)}
        subtitle={openEntry && formatDateTime(openEntry.createdAt)}
      >
        {openEntry && (
          <EntryDetails entry={openEntry} onShowHistory={() => resetFilters(openEntry.targetId)} />
        )}
      </Sheet>
    </Screen>
  );
}
