import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScheduleEntry } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatTime } from '@/lib/format';
import { useServerTime } from '@/lib/useServerTime';
import { useTodaySchedule } from '../hooks/useEarnings';
import { SOURCE_ICONS } from '../sourceIcons';

const COLLAPSED_ENTRY_COUNT = 4;
const CLOCK_INTERVAL_MS = 60_000;

function EntryRow({ entry, isPast }: { entry: ScheduleEntry; isPast: boolean }) {
  const { t } = useTranslation('earnings');
  const { kind, title, fan, seatCount } = entry;
  const kindName = t(`sale.${kind}`);
  return (
    <ListRow
      icon={SOURCE_ICONS[kind]}
      tone={isPast ? 'neutral' : 'warning'}
      title={title ?? fan?.displayName ?? kindName}
      subtitle={
        kind === 'call' ? kindName : `${kindName} · ${t('schedule.booked', { count: seatCount })}`
      }
      trailing={
        <AppText variant="number" color={isPast ? 'textTertiary' : 'textPrimary'}>
          {formatTime(entry.startAt)}
        </AppText>
      }
      onPress={() => router.push(entry.path)}
    />
  );
}

/** Shows the next few entries, and on request the whole day. */
export function TodayScheduleSection() {
  const { t } = useTranslation('earnings');
  const { data: entries = [] } = useTodaySchedule();
  const [isExpanded, setIsExpanded] = useState(false);
  const now = useServerTime(CLOCK_INTERVAL_MS);
  if (entries.length === 0) return null;

  const isPast = (entry: ScheduleEntry) => Date.parse(entry.endAt) <= now;
  const hiddenCount = Math.max(0, entries.length - COLLAPSED_ENTRY_COUNT);
  const firstIndex = Math.min(entries.filter(isPast).length, hiddenCount);
  const shownEntries = isExpanded
    ? entries
    : entries.slice(firstIndex, firstIndex + COLLAPSED_ENTRY_COUNT);
  const toggleAction = {
    label: isExpanded ? t('schedule.collapse') : t('schedule.expand', { count: entries.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section title={t('schedule.title')} action={hiddenCount > 0 ? toggleAction : undefined}>
      <ListGroup>
        {shownEntries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} isPast={isPast(entry)} />
        ))}
      </ListGroup>
    </Section>
  );
}
