import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../../test/fakeServices';
import { mockApi, renderScreen, setOnline } from '../../../../test/renderScreen';
import { PaidPostScreen } from '../PaidPostScreen';
import { createMediaAsset, createPaidPost } from './factories';

const INTENT = {
  id: 'intent-1',
  amountCents: 299,
  paymentMethod: 'store',
  productId: 'footlight.tier.299',
  cardClientSecret: null,
  hasCredit: false,
};
const GRANTED = { status: 'granted', purchaseId: 'purchase-1', entitlement: null };

async function renderLockedPost(services = createFakeServices(), intent = INTENT) {
  mockApi.onGet('/paid-posts/post-1').reply(200, createPaidPost());
  mockApi.onPost('/purchase-intents').reply(201, intent);
  renderScreen(<PaidPostScreen />, { params: { postId: 'post-1' }, services });
  return {
    services,
    unlockButton: await screen.findByRole('button', { name: 'Unlock for $2.99' }),
  };
}

describe('PaidPostScreen', () => {
  it('finishes the store transaction after the server grants it', async () => {
    mockApi.onPost('/entitlements/verify').reply(200, GRANTED);
    const { services, unlockButton } = await renderLockedPost();

    fireEvent.press(unlockButton);

    await screen.findByText(/^Unlocked/);
    expect(services.billing.finishTransaction).toHaveBeenCalledWith('transaction-1');
  });

  it('leaves the transaction unfinished when verification cannot be reached', async () => {
    mockApi.onPost('/entitlements/verify').networkError();
    const { services, unlockButton } = await renderLockedPost();

    fireEvent.press(unlockButton);

    await screen.findByText(/^Payment received/);
    expect(services.billing.finishTransaction).not.toHaveBeenCalled();
  });

  it('releases the intent when the payment is cancelled', async () => {
    const { services, unlockButton } = await renderLockedPost();
    jest.mocked(services.billing.purchase).mockResolvedValue({ status: 'cancelled' });

    fireEvent.press(unlockButton);

    await screen.findByText(/^Payment cancelled/);
    expect(mockApi.history.delete.map((request) => request.url)).toEqual([
      '/purchase-intents/intent-1',
    ]);
  });

  it('opens one payment for a double tap', async () => {
    mockApi.onPost('/entitlements/verify').reply(200, GRANTED);
    const { services, unlockButton } = await renderLockedPost();

    fireEvent.press(unlockButton);
    fireEvent.press(unlockButton);

    await screen.findByText(/^Unlocked/);
    expect(services.billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('pays with a credit instead of the store when the buyer accepts it', async () => {
    mockApi.onPost('/purchase-intents/intent-1/credit-payment').reply(200, GRANTED);
    const { services, unlockButton } = await renderLockedPost(createFakeServices(), {
      ...INTENT,
      hasCredit: true,
    });

    fireEvent.press(unlockButton);
    fireEvent.press(await screen.findByRole('button', { name: 'Use my $2.99 credit' }));

    await screen.findByText(/^Unlocked/);
    expect(services.billing.purchase).not.toHaveBeenCalled();
  });

  it('says before payment that an App Store refund is a credit', async () => {
    const services = createFakeServices();

    await renderLockedPost({ ...services, billing: { ...services.billing, store: 'app_store' } });

    expect(screen.getByText(/Any refund is a credit/)).toBeOnTheScreen();
  });

  it('disables the purchase while offline', async () => {
    const { unlockButton } = await renderLockedPost();

    setOnline(false);

    expect(unlockButton).toBeDisabled();
  });

  it('blocks screenshots of unlocked images', async () => {
    mockApi
      .onGet('/paid-posts/post-1')
      .reply(200, createPaidPost({ images: [createMediaAsset()] }));

    const { services } = renderScreen(<PaidPostScreen />, { params: { postId: 'post-1' } });

    await waitFor(() => expect(services.preventScreenCapture).toHaveBeenCalled());
  });
});
