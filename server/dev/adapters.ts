import { createProductionAdapters } from '../src/adapters/production.js';
import type { Adapters } from '../src/adapters/types.js';
import type { Config } from '../src/config.js';
import type { FakeProviders } from './fakes/providers.js';
import { createWeriftMediaServer } from './media-server/werift-media-server.js';

/** The production adapters, with a fake wherever a provider would be needed. */
export function createDevAdapters(
  config: Config,
  { outbox, storeGateway, cardGateway }: FakeProviders,
): Adapters {
  const adapters = createProductionAdapters(config);
  return {
    ...adapters,
    mediaServer: config.JANUS_URL ? adapters.mediaServer : createWeriftMediaServer(),
    smsSender: outbox.smsSender,
    storeGateway,
    cardGateway,
  };
}
