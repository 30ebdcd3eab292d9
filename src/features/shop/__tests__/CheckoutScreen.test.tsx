import { screen } from '@testing-library/react-native';
import type { MarketItem } from '@/api/generated/api.schemas';
import { mockApi, renderScreen } from '../../../../test/renderScreen';
import { addCartLine, saveCartOrder, setCartQuantity } from '../market/cartStore';
import { CheckoutScreen } from '../market/CheckoutScreen';
import { createMarketItem } from './factories';

function renderCheckout(quotedItems: MarketItem[]) {
  mockApi.onPost('/market/cart-quote').reply(200, { items: quotedItems, deliveryFeeCents: 800 });
  mockApi.onGet('/addresses').reply(200, []);
  renderScreen(<CheckoutScreen />);
}

// The order's query is kept for two weeks, which a real timer would make Jest wait for.
jest.useFakeTimers();

beforeEach(() => {
  addCartLine(createMarketItem(), 2);
  mockApi.onPut().reply(204);
});

describe('CheckoutScreen', () => {
  it('shows a changed price before payment', async () => {
    renderCheckout([createMarketItem({ priceCents: 7000 })]);

    expect(await screen.findByText('The price changed from $65 to $70.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay $148' })).toBeEnabled();
  });

  it.each([
    { items: [createMarketItem({ availableCount: 1 })], message: /Only one is left/ },
    { items: [createMarketItem({ availableCount: 0 })], message: /just sold out/ },
    { items: [], message: /no longer on sale/ },
  ])('refuses payment and says $message', async ({ items, message }) => {
    renderCheckout(items);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Update your cart to pay' })).toBeDisabled();
  });

  it('empties when its order was paid from Orders', async () => {
    const orderId = await saveCartOrder('address-1');
    mockApi.onGet(`/shipments/${orderId}`).reply(200, { status: 'paid' });

    renderCheckout([createMarketItem()]);

    expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
  });
});

describe('saveCartOrder', () => {
  it('reuses the order of an unchanged cart', async () => {
    expect(await saveCartOrder('address-1')).toBe(await saveCartOrder('address-2'));
  });

  it('replaces the order of a changed cart', async () => {
    const firstId = await saveCartOrder('address-1');
    setCartQuantity('item-1', 1);

    const secondId = await saveCartOrder('address-1');

    expect(secondId).not.toBe(firstId);
    expect(JSON.parse(mockApi.history.put[1]?.data).replacesOrderId).toBe(firstId);
  });
});
