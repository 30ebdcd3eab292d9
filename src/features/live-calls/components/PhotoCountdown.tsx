import Camera from 'lucide-react-native/icons/camera';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { VStack } from '@/components/ui/Stack';
import { colors, radii } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';
import { useServerTime } from '@/lib/useServerTime';

const TICK_MS = 100;
const FIRST_NUMBER = 3;

export function PhotoCountdown({ dueAt, onCancel }: { dueAt: string; onCancel: () => void }) {
  const { t } = useTranslation('liveCalls');
  const remainingMs = new Date(dueAt).getTime() - useServerTime(TICK_MS);
  const count = Math.min(FIRST_NUMBER, Math.max(0, Math.ceil(remainingMs / 1000)));
  useEffect(() => playHaptic(count > 0 ? 'selection' : 'success'), [count]);

  return (
    <VStack gap={12} align="center">
      <View
        role="alert"
        aria-label={count > 0 ? String(count) : t('photo.smile')}
        style={styles.disc}
      >
        {count > 0 ? (
          <AppText variant="display" maxFontSizeMultiplier={1} style={styles.number}>
            {count}
          </AppText>
        ) : (
          <Camera size={44} color={colors.textPrimary} />
        )}
      </View>
      <Button label={t('photo.cancel')} variant="secondary" isCompact onPress={onCancel} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textPrimary,
    backgroundColor: colors.overlay,
  },
  number: { fontSize: 64, lineHeight: 76 },
});
