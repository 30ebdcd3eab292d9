import { FakeCardGateway } from './card-gateway.js';
import { startOutbox, type Outbox, type OutboxMessage } from './outbox.js';
import { FakeStoreGateway } from './store-gateway.js';

export interface FakeProviders {
  outbox: Outbox;
  storeGateway: FakeStoreGateway;
  cardGateway: FakeCardGateway;
}

export async function startFakeProviders(
  onMessage?: (message: OutboxMessage) => void,
): Promise<FakeProviders> {
  return {
    outbox: await startOutbox(onMessage),
    storeGateway: new FakeStoreGateway(),
    cardGateway: new FakeCardGateway(),
  };
}
