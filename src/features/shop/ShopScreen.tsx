import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';

export function ShopScreen() {
  const { t } = useTranslation();
  return <Screen isTab title={t('tabs.shop')} />;
}
