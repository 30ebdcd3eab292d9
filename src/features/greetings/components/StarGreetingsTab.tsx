import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import type { GreetingOffer, Star } from '@/api/generated/api.schemas';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedSection } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { VStack } from '@/components/ui/Stack';
import { getFirstName } from '@/lib/format';
import { useAccount } from '@/stores/authStore';
import { useGreetingOffer, useOwnGreetings } from '../hooks/useGreetings';
import { GreetingCard } from './GreetingCard';
import { OfferClosedState } from './OfferClosedState';

function OfferCard({ offer }: { offer: GreetingOffer }) {
  const { t } = useTranslation('greetings');
  const { star, priceCents } = offer;
  if (priceCents === null || offer.isFull) return <OfferClosedState offer={offer} />;
  const name = getFirstName(star.displayName);
  return (
    <Card tone="accent" gap={16}>
      <VStack gap={6}>
        <AppText variant="label" color="warning">
          {t('offer.eyebrow')}
        </AppText>
        <AppText role="heading" variant="title2">
          {t('offer.title', { name })}
        </AppText>
        <AppText color="textSecondary">{t('offer.description', { name })}</AppText>
      </VStack>
      <Button
        label={t('offer.order', { priceCents })}
        icon={Gift}
        onPress={() => router.push(`/stars/${star.id}/order-greeting`)}
      />
    </Card>
  );
}

export function StarGreetingsTab({ star }: { star: Star }) {
  const { t } = useTranslation('greetings');
  const offerQuery = useGreetingOffer(star.id);
  const ordersQuery = useOwnGreetings(star.id);
  if (useAccount().id === star.id) {
    return (
      <EmptyState
        icon={Gift}
        title={t('offer.ownTitle')}
        message={t('offer.ownMessage')}
        action={{ label: t('offer.manage'), onPress: () => router.push('/studio/greetings') }}
      />
    );
  }
  return (
    <>
      <QueryView query={offerQuery} skeleton={{ heights: [200] }}>
        {(offer) => <OfferCard offer={offer} />}
      </QueryView>
      {!!ordersQuery.data?.length && (
        <Section title={t('offer.ownOrders')}>
          <PagedSection
            query={ordersQuery}
            renderItem={(order) => <GreetingCard order={order} />}
            empty={<></>}
          />
        </Section>
      )}
    </>
  );
}
