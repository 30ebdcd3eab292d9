import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { quoteCart } from '@/api/generated/marketplace';
import { useShipment } from '../shipments/useShipment';
import { shopKeys } from '../shopKeys';
import { closeCartOrder, useCartStore, type CartLine } from './cartStore';

/** The cart's lines. Its order can also be paid from Orders, or expire, which this notices. */
export function useCartLines(): CartLine[] {
  const { lines, order } = useCartStore();
  const status = useShipment(order?.id).data?.status;
  useEffect(() => {
    if (status && status !== 'unpaid') closeCartOrder({ isPaid: status !== 'cancelled' });
  }, [status]);
  return lines;
}

/** The present prices and availability of the cart's items. */
export function useCartQuote(lines: CartLine[]) {
  const orderId = useCartStore((state) => state.order?.id);
  const cart = { itemIds: lines.map(({ itemId }) => itemId), orderId };
  return useQuery({
    queryKey: shopKeys.cartQuote(cart),
    queryFn: () => quoteCart(cart),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}
