import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/api/useIsOnline';
import { colors, radii, sizes } from '@/constants/theme';
import { Notice } from './Notice';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Notice
        icon={WifiOff}
        tone="warning"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: sizes.gutter,
    marginBottom: 12,
    borderRadius: radii.large,
    backgroundColor: colors.canvas,
  },
});
