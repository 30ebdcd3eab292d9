import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LiveCall } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { colors, radii, type Tone } from '@/constants/theme';
import { formatDuration } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';
import { useServerTime } from '@/lib/useServerTime';

const TICK_MS = 250;

function getTone(remainingMs: number): Tone {
  if (remainingMs <= 10_000) return 'danger';
  return remainingMs <= 60_000 ? 'warning' : 'accent';
}

/** While this device is disconnected it cannot know the time left, so it shows none. */
export function CallTimer({ call, isConnected }: { call: LiveCall; isConnected: boolean }) {
  const { t } = useTranslation('liveCalls');
  const now = useServerTime(TICK_MS);
  const isPaused = call.status === 'paused';
  const remainingMs =
    isPaused || !isConnected || call.endsAt === null
      ? call.remainingMs
      : Math.min(call.lengthMs, Math.max(0, new Date(call.endsAt).getTime() - now));
  const tone = getTone(remainingMs);

  useEffect(() => {
    if (tone === 'warning') playHaptic('warning');
  }, [tone]);

  return (
    <View role="timer" style={styles.timer}>
      <ProgressRing progress={remainingMs / call.lengthMs} tone={tone}>
        <AppText variant="number" maxFontSizeMultiplier={1.1}>
          {isConnected ? formatDuration(remainingMs).replace(/^0/, '') : '–:––'}
        </AppText>
        <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1}>
          {isPaused ? t('timer.paused') : t('timer.left')}
        </AppText>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { borderRadius: radii.pill, backgroundColor: colors.overlay },
});
