import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link from 'lucide-react-native/icons/link';
import ShareIcon from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { showError } from '@/api/errorMessage';
import type { Certificate } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { colors, sizes } from '@/constants/theme';
import { getFirstName } from '@/lib/format';
import { useServices } from '@/services/ServicesContext';
import { CertificateCard } from './components/CertificateCard';
import { getAttendance } from './eventKinds';
import { useCertificate } from './hooks/useEvents';

function CertificateDetail({ certificate }: { certificate: Certificate }) {
  const { t } = useTranslation('events');
  const { files } = useServices();
  const card = useRef<View>(null);
  const { learner, star, durationMin, verificationUrl } = certificate;
  const { minutes, percent } = getAttendance(certificate.attendedSeconds, durationMin);
  const checkMark = <CircleCheck size={sizes.icon} color={colors.success} />;
  return (
    <Screen
      title={t('certificate.title')}
      glow="warning"
      footer={
        <ActionBar>
          <Button
            label={t('certificate.share')}
            icon={ShareIcon}
            isFlexible
            onPress={() => void files.shareViewImage(card).catch(showError)}
          />
        </ActionBar>
      }
    >
      <AppText role="heading" variant="title1" align="center">
        {t('certificate.congratulation', { name: getFirstName(learner.displayName) })}
      </AppText>
      <View style={styles.card}>
        <CertificateCard ref={card} certificate={certificate} />
      </View>
      <ListGroup>
        <ListRow
          leading={checkMark}
          title={t('certificate.attended', { minutes, durationMin })}
          trailing={<AppText variant="number" color="success">{`${percent}%`}</AppText>}
        />
        <ListRow
          leading={checkMark}
          title={t('certificate.passedBy', { name: getFirstName(star.displayName) })}
          trailing={<Avatar user={star} size={28} />}
        />
        <ListRow
          leading={<Link size={sizes.icon} color={colors.textSecondary} />}
          title={t('certificate.verify')}
          subtitle={t('certificate.verifyHint')}
          onPress={() => void Linking.openURL(verificationUrl).catch(showError)}
        />
      </ListGroup>
    </Screen>
  );
}

export function CertificateScreen() {
  const { t } = useTranslation('events');
  const { certificateId } = useLocalSearchParams<{ certificateId: string }>();
  return (
    <QueryScreen
      query={useCertificate(certificateId)}
      title={t('certificate.title')}
      skeleton={{ heights: [420, 110] }}
    >
      {(certificate) => <CertificateDetail certificate={certificate} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 8 } });
