import dayjs from 'dayjs';
import { useLocalSearchParams } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallOffer } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Hero } from '@/components/ui/Hero';
import { IconText } from '@/components/ui/Notice';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { HStack, VStack } from '@/components/ui/Stack';
import { UserName } from '@/components/ui/UserName';
import { colors } from '@/constants/theme';
import { getFirstName } from '@/lib/format';
import { getZoneCity, groupSlotsByDay, isAvailable } from './callTimes';
import { ExcludedTopics } from './components/CallRules';
import { DayStrip } from './components/DayStrip';
import { SlotAlertButton, SlotAlertPrompt } from './components/SlotAlertPrompt';
import { SlotCheckout } from './components/SlotCheckout';
import { SlotGrid } from './components/SlotGrid';
import { useCallOffer } from './hooks/useCalls';

/** Spanish names of months and weekdays are lowercase. */
function formatHeading(date: string, pattern: string): string {
  const text = dayjs(date).format(pattern);
  return `${text.charAt(0).toUpperCase()}${text.slice(1)}`;
}

interface SlotPickerProps {
  offer: CallOffer;
  initialDate?: string;
  onRefresh: () => Promise<unknown>;
}

function SlotPicker({ offer, initialDate, onRefresh }: SlotPickerProps) {
  const { t } = useTranslation('calls');
  const [date, setDate] = useState(initialDate);
  const [slotId, setSlotId] = useState<string>();
  const name = getFirstName(offer.star.displayName);
  const days = groupSlotsByDay(offer.slots);
  const firstOpenDay = days.find(({ availableCount }) => availableCount > 0);
  const day = firstOpenDay && (days.find((entry) => entry.date === date) ?? firstOpenDay);
  const availableSlots = day?.slots.filter(isAvailable) ?? [];
  const slot = availableSlots.find(({ id }) => id === slotId);
  const lengthMin = (slot ?? availableSlots[0])?.lengthMin;

  return (
    <Screen
      title={t('picker.title', { name })}
      onRefresh={onRefresh}
      footer={day && <SlotCheckout offer={offer} slot={slot} />}
      hero={
        <Hero
          imageUrl={offer.star.portraitUrl}
          height={344}
          eyebrow={lengthMin ? t('picker.eyebrow', { count: lengthMin }) : t('videoCall')}
        >
          <UserName user={offer.star} role="heading" variant="title1" numberOfLines={2}>
            {t('picker.title', { name })}
          </UserName>
        </Hero>
      }
    >
      {day ? (
        <>
          <Section title={formatHeading(day.date, 'MMMM')}>
            <DayStrip days={days} selectedDate={day.date} onSelect={setDate} />
          </Section>
          <VStack gap={10}>
            <HStack justify="space-between" wraps>
              <AppText role="heading" variant="title3">
                {formatHeading(day.date, 'dddd')}
              </AppText>
              <HStack gap={6}>
                <Globe size={14} color={colors.textSecondary} />
                <AppText variant="caption" color="textSecondary">
                  {t('picker.zone', { city: getZoneCity() })}
                </AppText>
              </HStack>
            </HStack>
            <SlotGrid slots={day.slots} selectedId={slot?.id} onSelect={setSlotId} />
          </VStack>
          <VStack gap={10}>
            <IconText icon={ShieldCheck} tone="success" text={t('picker.promise', { name })} />
            <ExcludedTopics topics={offer.excludedTopics} />
          </VStack>
          <SlotAlertButton offer={offer} />
        </>
      ) : (
        <SlotAlertPrompt offer={offer} />
      )}
    </Screen>
  );
}

export function SlotPickerScreen() {
  const { starId, date } = useLocalSearchParams<{ starId: string; date?: string }>();
  const query = useCallOffer(starId, { isPolled: true });
  return (
    <QueryScreen query={query}>
      {(offer) => <SlotPicker offer={offer} initialDate={date} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
