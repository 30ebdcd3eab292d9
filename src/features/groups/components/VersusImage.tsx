import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GroupActivity } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { HStack } from '@/components/ui/Stack';
import { colors, fonts, radii, withAlpha } from '@/constants/theme';

interface VersusImageProps {
  activity: GroupActivity;
  height: number;
  badgeSize: number;
  /** The hex color that the image fades into. */
  fadeColor: string;
}

/** The two stars side by side, at the top of the parent and behind its later children. */
export function VersusImage({ activity, height, badgeSize, fadeColor }: VersusImageProps) {
  const { t } = useTranslation('groupActivities');
  const badgeShape = { width: badgeSize, height: badgeSize, marginTop: height * 0.2 };
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <HStack gap={2} align="stretch" style={StyleSheet.absoluteFill}>
        {[activity.sideA, activity.sideB].map(({ group }) => (
          <RemoteImage
            key={group.id}
            url={group.star.portraitUrl}
            contentPosition={{ top: '28%', left: '50%' }}
            style={styles.portrait}
          />
        ))}
      </HStack>
      <LinearGradient
        colors={[
          withAlpha(fadeColor, 0.4),
          withAlpha(fadeColor, 0),
          withAlpha(fadeColor, 0),
          fadeColor,
        ]}
        locations={[0, 0.25, 0.58, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.badge, badgeShape]}>
        <AppText
          color="onAccent"
          maxFontSizeMultiplier={1}
          style={{
            fontFamily: fonts.serifItalic,
            fontSize: badgeSize * 0.42,
            lineHeight: badgeSize * 0.5,
          }}
        >
          {t('versus')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  portrait: { flex: 1 },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.canvas,
    backgroundColor: colors.textPrimary,
  },
});
