import { router } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LightStrip } from '@/components/ui/LightStrip';
import { HStack, VStack } from '@/components/ui/Stack';
import { radii } from '@/constants/theme';
import { getFirstName } from '@/lib/format';
import { useHasPassed } from '@/lib/useServerTime';
import { getLobbyOpenTime } from '../callTimes';
import { useTodayCalls } from '../hooks/useCalls';
import { StartCountdown } from './StartCountdown';

/** The star's next call of the day. */
export function NextCallCard({ linksToSchedule = true }: { linksToSchedule?: boolean }) {
  const { t } = useTranslation('calls');
  const calls = useTodayCalls().data ?? [];
  const index = calls.findIndex(({ status }) => status === 'booked');
  const call = calls[index];
  const isLobbyOpen = useHasPassed(call && getLobbyOpenTime(call));
  if (!call?.fan) return null;

  return (
    <Card tone="accent" style={styles.card}>
      <LightStrip height={28} />
      <HStack justify="space-between" wraps>
        <AppText variant="label" color="accent">
          {t('next.eyebrow', { number: index + 1, total: calls.length })}
        </AppText>
        <StartCountdown startAt={call.startAt} variant="number" />
      </HStack>
      <HStack gap={12}>
        <Avatar user={call.fan} size={48} />
        <VStack isFlexible>
          <HStack align="baseline" wraps>
            <AppText variant="title3">{getFirstName(call.fan.displayName)}</AppText>
            {call.namePronunciation !== '' && (
              <AppText variant="caption" color="textSecondary">
                {t('note.pronounced', { pronunciation: call.namePronunciation })}
              </AppText>
            )}
          </HStack>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {call.note || t('note.empty')}
          </AppText>
        </VStack>
      </HStack>
      <HStack>
        {linksToSchedule && (
          <Button
            label={t('next.schedule')}
            variant="secondary"
            isCompact
            onPress={() => router.push('/studio/calls')}
          />
        )}
        <Button
          label={t(isLobbyOpen ? 'next.openLobby' : 'next.viewBooking')}
          icon={isLobbyOpen ? Video : undefined}
          variant={isLobbyOpen ? 'primary' : 'inverse'}
          isCompact
          isFlexible
          onPress={() => router.push(`/calls/${call.id}${isLobbyOpen ? '/room' : ''}`)}
        />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, paddingBottom: 22, borderRadius: radii.extraLarge },
});
