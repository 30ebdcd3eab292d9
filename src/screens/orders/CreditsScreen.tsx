import { router } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useRestorePurchases } from '@/features/payments/hooks/usePurchase';
import { useCredits } from '@/features/payments/hooks/usePurchaseHistory';

export function CreditsScreen() {
  const { t } = useTranslation('orders');
  const query = useCredits();
  const restore = useRestorePurchases();
  return (
    <Screen title={t('credits.title')} isTitleLarge onRefresh={query.refetch}>
      <QueryView query={query} skeleton={{ heights: [64, 64] }}>
        {(credits) =>
          credits.length === 0 ? (
            <EmptyState
              icon={Wallet}
              title={t('credits.emptyTitle')}
              message={t('credits.explanation')}
            />
          ) : (
            <>
              <AppText color="textSecondary">{t('credits.explanation')}</AppText>
              <ListGroup>
                {credits.map(({ id, amountCents, createdAt, sourcePurchaseId }) => (
                  <ListRow
                    key={id}
                    icon={Wallet}
                    tone="success"
                    title={t('credits.amount', { amountCents })}
                    subtitle={t('credits.source', { createdAt })}
                    onPress={() => router.push(`/orders/${sourcePurchaseId}`)}
                  />
                ))}
              </ListGroup>
            </>
          )
        }
      </QueryView>
      <Button
        label={t('credits.restore')}
        icon={RotateCw}
        variant="secondary"
        isLoading={restore.isPending}
        onPress={restore.run}
      />
    </Screen>
  );
}
