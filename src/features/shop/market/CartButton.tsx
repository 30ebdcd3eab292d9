import { router } from 'expo-router';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { countUnits } from './cartStore';
import { useCartLines } from './useCart';

export function CartButton() {
  const { t } = useTranslation('marketplace');
  const count = countUnits(useCartLines());
  return (
    <IconButton
      icon={ShoppingCart}
      label={t('cart.button', { count })}
      badgeCount={count}
      onPress={() => router.push('/cart')}
    />
  );
}
