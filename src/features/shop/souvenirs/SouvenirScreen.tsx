import { router, useLocalSearchParams } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import type { SouvenirDetail } from '@/api/generated/api.schemas';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryScreen, Screen } from '@/components/ui/Screen';
import { usePurchase } from '@/features/payments/hooks/usePurchase';
import { PayButton } from '../components/PayButton';
import { SouvenirDescription, SouvenirSummary } from './SouvenirSummary';
import { SouvenirTimeline } from './SouvenirTimeline';
import { useSouvenir } from './useSouvenirs';

function SouvenirBar({ souvenir }: { souvenir: SouvenirDetail }) {
  const { t } = useTranslation('souvenirs');
  const amountCents = souvenir.signingFeeCents + souvenir.courierFeeCents;
  const payment = usePurchase(
    () => ({ productKind: 'souvenir', itemId: souvenir.id, expectedAmountCents: amountCents }),
    { successMessage: t('request.paid') },
  );
  return (
    <ActionBar>
      <Button
        label={t('getHelp')}
        variant="secondary"
        onPress={() => router.push('/legal/contact')}
      />
      {souvenir.status === 'unpaid' ? (
        <PayButton amountCents={amountCents} isLoading={payment.isPending} onPress={payment.run} />
      ) : (
        <Button
          label={t('sendAnother')}
          isFlexible
          onPress={() => router.push(`/souvenirs/new?starId=${souvenir.star.id}`)}
        />
      )}
    </ActionBar>
  );
}

export function SouvenirScreen() {
  const { t } = useTranslation('souvenirs');
  const { souvenirId } = useLocalSearchParams<{ souvenirId: string }>();
  const query = useSouvenir(souvenirId);
  return (
    <QueryScreen query={query} title={t('title')} skeleton={{ heights: [164, 320] }}>
      {(souvenir) => (
        <Screen
          title={t('title')}
          gap={20}
          onRefresh={query.refetch}
          footer={<SouvenirBar souvenir={souvenir} />}
        >
          <SouvenirSummary souvenir={souvenir} />
          <SouvenirTimeline souvenir={souvenir} />
          {souvenir.purchaseId !== null && (
            <ListGroup>
              <ListRow
                icon={ScrollText}
                title={t('receipt')}
                subtitle={
                  souvenir.isRejected
                    ? t('feeRefunded', { amountCents: souvenir.signingFeeCents })
                    : undefined
                }
                onPress={() => router.push(`/orders/${souvenir.purchaseId}`)}
              />
            </ListGroup>
          )}
          <SouvenirDescription souvenir={souvenir} />
        </Screen>
      )}
    </QueryScreen>
  );
}
