import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { StatusPill } from '@/components/ui/Pill';
import { HStack } from '@/components/ui/Stack';
import { radii } from '@/constants/theme';
import { useDeviceControls } from '@/features/rooms/components/RoomControls';
import { SelfTile } from '@/features/rooms/components/VideoTile';
import type { Room } from '@/features/rooms/hooks/useRoom';

/** Grows into the screen's free height. */
export function SelfPreview({ room, meter }: { room: Room; meter?: ReactNode }) {
  const { t } = useTranslation('liveCalls');
  const controls = useDeviceControls(room);
  return (
    <SelfTile room={room} size="full" style={styles.preview}>
      <HStack>
        <StatusPill label={t('lobby.private')} icon={Eye} tone="overlay" />
      </HStack>
      <HStack>
        <View style={styles.meter}>{meter}</View>
        {controls.map(({ id, icon, actionLabel, variant, isDisabled, onPress }) => (
          <IconButton
            key={id}
            icon={icon}
            label={actionLabel}
            variant={variant === 'inverse' ? 'inverse' : 'overlay'}
            isDisabled={isDisabled}
            onPress={onPress}
          />
        ))}
      </HStack>
    </SelfTile>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    minHeight: 260,
    padding: 12,
    justifyContent: 'space-between',
    borderRadius: radii.extraLarge,
  },
  meter: { flex: 1, alignItems: 'flex-start' },
});
