import { randomUUID } from 'expo-crypto';
import type { MarketItem, MarketOrderInput } from '@/api/generated/api.schemas';
import { saveMarketOrder } from '@/api/generated/marketplace';
import { createUserStore } from '@/stores/createUserStore';

export const MAX_QUANTITY = 10;
export const MAX_LINE_COUNT = 20;

/** The title and the image let a line be shown after its item has left the shop. */
export interface CartLine {
  itemId: string;
  quantity: number;
  title: string;
  imageUrl: string | null;
  /** The price when the item was added, to point out a change. */
  priceCents: number;
}

interface CartState {
  lines: CartLine[];
  /** The order of the last attempt to pay, until it is paid or cancelled. */
  order: { id: string; lines: MarketOrderInput['lines'] } | null;
}

export const useCartStore = createUserStore<CartState>('cart', { lines: [], order: null });

export const countUnits = (lines: CartLine[]) =>
  lines.reduce((sum, line) => sum + line.quantity, 0);

export function addCartLine({ id, title, media, priceCents }: MarketItem, quantity: number): void {
  const line = { itemId: id, quantity, title, priceCents, imageUrl: media[0]?.smallUrl ?? null };
  useCartStore.setState(({ lines }) => ({
    lines: [...lines.filter(({ itemId }) => itemId !== id), line],
  }));
}

/** A `quantity` of 0 removes the line. */
export function setCartQuantity(itemId: string, quantity: number): void {
  useCartStore.setState(({ lines }) => ({
    lines: lines
      .map((line) => (line.itemId === itemId ? { ...line, quantity } : line))
      .filter((line) => line.quantity > 0),
  }));
}

/** Forgets the order. The lines of a paid one leave the cart. */
export function closeCartOrder({ isPaid }: { isPaid: boolean }): void {
  useCartStore.setState(({ lines, order }) => {
    const paidItemIds = isPaid && order ? order.lines.map(({ itemId }) => itemId) : [];
    return { order: null, lines: lines.filter(({ itemId }) => !paidItemIds.includes(itemId)) };
  });
}

/** Saves the cart as an order and returns its id. An unchanged cart reuses its unpaid order. */
export async function saveCartOrder(addressId: string): Promise<string> {
  const { lines: cartLines, order } = useCartStore.getState();
  const lines = cartLines.map(({ itemId, quantity }) => ({ itemId, quantity }));
  const isUnchanged = order !== null && JSON.stringify(order.lines) === JSON.stringify(lines);
  const id = isUnchanged ? order.id : randomUUID();
  await saveMarketOrder(id, { addressId, lines, replacesOrderId: order?.id });
  useCartStore.setState({ order: { id, lines } });
  return id;
}
