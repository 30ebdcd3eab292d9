import { waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../../test/fakeServices';
import { emitRealtimeEvent, mockApi, renderScreen } from '../../../../test/renderScreen';
import { restorePurchases } from '../checkout';
import { usePurchaseSynchronization } from '../hooks/usePurchaseSynchronization';

function SignedInApp() {
  usePurchaseSynchronization();
  return null;
}

function createServicesWithUnfinishedTransaction() {
  const services = createFakeServices();
  jest
    .mocked(services.billing.restore)
    .mockResolvedValue([{ storeTxId: 'transaction-7', receipt: 'receipt-7' }]);
  return services;
}

describe('unfinished store transactions', () => {
  it('are submitted and finished after a relaunch', async () => {
    mockApi
      .onPost('/entitlements/verify', { receipt: 'receipt-7' })
      .reply(200, { status: 'granted' });
    const { services } = renderScreen(<SignedInApp />, {
      services: createServicesWithUnfinishedTransaction(),
    });

    emitRealtimeEvent({ type: 'ready' });

    await waitFor(() =>
      expect(services.billing.finishTransaction).toHaveBeenCalledWith('transaction-7'),
    );
  });

  it('stay unfinished when they belong to another account', async () => {
    mockApi.onPost('/entitlements/verify').reply(409, { code: 'receipt_foreign', message: '' });
    const { billing } = createServicesWithUnfinishedTransaction();

    await restorePurchases(billing);

    expect(billing.finishTransaction).not.toHaveBeenCalled();
  });
});
