import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { LightStrip } from '@/components/ui/LightStrip';
import { images } from '@/constants/images';
import { colors, radii, sizes, withAlpha } from '@/constants/theme';

export function EmptyFeed() {
  const { t } = useTranslation('posts');
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.stage}>
        <LightStrip lightCount={5} height={130} />
        <Image source={images.cricketer} alt="" style={[styles.portrait, styles.left]} />
        <Image source={images.chef} alt="" style={[styles.portrait, styles.right]} />
        <Image source={images.singer} alt="" style={[styles.portrait, styles.center]} />
      </View>
      <View style={styles.text}>
        <LinearGradient
          colors={[withAlpha(colors.accent, 0.18), withAlpha(colors.accent, 0)]}
          style={styles.reflection}
        />
        <AppText role="heading" variant="title1" align="center">
          {t('emptyFeed.title')}
        </AppText>
        <AppText color="textSecondary" align="center" style={styles.message}>
          {t('emptyFeed.message')}
        </AppText>
        <Button
          label={t('emptyFeed.action')}
          icon={Compass}
          onPress={() => router.navigate('/discover')}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -sizes.gutter },
  stage: {
    height: 270,
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: withAlpha(colors.warning, 0.4),
  },
  portrait: { position: 'absolute', top: 52, width: 130, height: 176, borderRadius: radii.large },
  left: { transform: [{ translateX: -92 }, { rotate: '-11deg' }] },
  right: { transform: [{ translateX: 92 }, { rotate: '11deg' }] },
  center: { top: 24, width: 152, height: 204, borderWidth: 3, borderColor: colors.canvas },
  text: { paddingTop: 36, paddingHorizontal: 56, alignItems: 'center', gap: 12 },
  reflection: { position: 'absolute', top: 0, left: 0, right: 0, height: 80 },
  message: { fontSize: 16, lineHeight: 24 },
  button: { marginTop: 12, paddingHorizontal: 32 },
});
