import { Link } from 'expo-router';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';

export function LegalLinks() {
  const { t } = useTranslation('auth');
  const components = {
    terms: <Link href="/legal/terms" style={styles.link} />,
    privacy: <Link href="/legal/privacy" style={styles.link} />,
  };
  return (
    <AppText variant="footnote" color="textTertiary" align="center">
      <Trans t={t} i18nKey="legal" components={components} />
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
