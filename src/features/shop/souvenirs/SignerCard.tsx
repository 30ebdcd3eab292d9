import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import type { SouvenirTerms } from '@/api/generated/api.schemas';
import { Card } from '@/components/ui/Card';
import { PricePill } from '@/components/ui/Pill';
import { HStack } from '@/components/ui/Stack';
import { Byline } from '@/components/ui/UserName';
import { formatMoney } from '@/lib/format';
import { useAccount } from '@/stores/authStore';

/** A star who accepts items; it opens the request form. */
export function SignerCard({ terms: { star, signingFeeCents } }: { terms: SouvenirTerms }) {
  const { t } = useTranslation('souvenirs');
  const isOwn = useAccount().id === star.id;
  return (
    <Card
      onPress={() => router.push(isOwn ? '/studio/souvenirs' : `/souvenirs/new?starId=${star.id}`)}
    >
      <HStack justify="space-between">
        <Byline user={star} avatarSize={48} subtitle={t('signsYourItem')} />
        <PricePill icon={PenLine} label={formatMoney(signingFeeCents ?? 0)} />
      </HStack>
    </Card>
  );
}
