import { StyleSheet, View } from 'react-native';
import type { UserSummary } from '@/api/generated/api.schemas';
import { fonts, tones } from '@/constants/theme';
import { AppText } from './AppText';
import { RemoteImage } from './RemoteImage';

const INITIAL_TONES = [tones.warning, tones.success, tones.danger, tones.accent];

function getInitials(displayName: string): string {
  return displayName
    .split(' ')
    .slice(0, 2)
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

export function Avatar({
  user,
  size = 40,
}: {
  user: Pick<UserSummary, 'displayName' | 'avatarUrl'>;
  size?: number;
}) {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  if (user.avatarUrl)
    return (
      <RemoteImage
        url={user.avatarUrl}
        contentPosition={{ top: '30%', left: '50%' }}
        style={shape}
      />
    );

  const { color, tint } =
    INITIAL_TONES[user.displayName.length % INITIAL_TONES.length] ?? tones.warning;
  const fontSize = Math.max(11, size * 0.38);
  return (
    <View aria-hidden style={[styles.initials, shape, { backgroundColor: tint }]}>
      <AppText
        maxFontSizeMultiplier={1}
        style={{ color, fontSize, lineHeight: fontSize * 1.25, fontFamily: fonts.semibold }}
      >
        {getInitials(user.displayName)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  initials: { alignItems: 'center', justifyContent: 'center' },
});
