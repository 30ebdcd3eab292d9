import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import type { Certificate } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { HStack, VStack } from '@/components/ui/Stack';
import { colors } from '@/constants/theme';
import { formatDate } from '@/lib/format';
import { CertificateSeal } from './components/CertificateCard';
import { useCertificates } from './hooks/useEvents';

function renderCertificate({ id, field, title, star, startAt, code }: Certificate) {
  return (
    <Card tone="warning" onPress={() => router.push(`/certificates/${id}`)}>
      <HStack gap={14}>
        <CertificateSeal field={field} size={56} />
        <VStack gap={2} isFlexible>
          <AppText variant="label" color="warning">
            {code}
          </AppText>
          <AppText variant="title3">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {`${star.displayName} · ${formatDate(startAt)}`}
          </AppText>
        </VStack>
        <ChevronRight size={18} color={colors.textTertiary} />
      </HStack>
    </Card>
  );
}

export function CertificateListScreen() {
  const { t } = useTranslation('events');
  return (
    <Screen layout="fill" title={t('certificate.plural')}>
      <PagedList
        query={useCertificates()}
        renderItem={renderCertificate}
        skeleton={{ heights: [96, 96] }}
        empty={{
          icon: Award,
          title: t('certificate.empty'),
          message: t('certificate.emptyMessage'),
          action: { label: t('session.browse'), onPress: () => router.push('/sessions') },
        }}
      />
    </Screen>
  );
}
