import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { getShippingSummary } from '@/api/generated/addresses';
import { getSouvenirSummary } from '@/api/generated/souvenirs';
import { ListRow } from '@/components/ui/ListRow';
import { shopKeys } from '../shopKeys';

export function ShopConsoleRows() {
  const { t } = useTranslation(['shipments', 'souvenirs']);
  const shipping = useQuery({
    queryKey: shopKeys.console('shipping'),
    queryFn: () => getShippingSummary(),
  });
  const souvenirs = useQuery({
    queryKey: shopKeys.console('summary'),
    queryFn: () => getSouvenirSummary(),
  });
  return (
    <>
      <ListRow
        icon={Package}
        title={t('console.title')}
        subtitle={t('console.rowHint')}
        count={shipping.data?.waitingCount}
        onPress={() => router.push('/console/orders')}
      />
      <ListRow
        icon={PenLine}
        title={t('souvenirs:plural')}
        subtitle={t('souvenirs:console.rowHint')}
        count={souvenirs.data?.waitingCount}
        onPress={() => router.push('/console/souvenirs')}
      />
    </>
  );
}
