import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import type { GreetingOffer } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/ui/EmptyState';
import { getFirstName } from '@/lib/format';

export function OfferClosedState({ offer }: { offer: GreetingOffer }) {
  const { t } = useTranslation('greetings');
  const reason = offer.priceCents === null ? 'disabled' : 'full';
  return (
    <EmptyState
      icon={Gift}
      title={t(`offer.${reason}.title`)}
      message={t(`offer.${reason}.message`, { name: getFirstName(offer.star.displayName) })}
      action={{ label: t('offer.discover'), onPress: () => router.navigate('/discover') }}
    />
  );
}
