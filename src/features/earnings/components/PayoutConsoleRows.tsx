import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';

export function PayoutConsoleRows() {
  const { t } = useTranslation('earnings');
  return (
    <ListRow
      icon={Landmark}
      title={t('payouts.title')}
      subtitle={t('payouts.consoleHint')}
      onPress={() => router.push('/console/payouts')}
    />
  );
}
