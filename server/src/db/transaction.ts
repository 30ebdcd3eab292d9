import type { AppContext } from '../context.js';
import type { BusMessage } from '../realtime/event-bus.js';

/**
 * Runs `callback` with a context bound to one transaction. Messages published on that context
 * are delivered after the commit and dropped on rollback. A nested call uses a savepoint.
 */
export async function runTransaction<Result>(
  context: AppContext,
  callback: (context: AppContext) => Promise<Result>,
): Promise<Result> {
  const deferredMessages: BusMessage[] = [];
  const eventBus = {
    ...context.eventBus,
    publish: (message: BusMessage) => void deferredMessages.push(message),
  };
  const result = await context.db.transaction((db) => callback({ ...context, db, eventBus }));
  deferredMessages.forEach((message) => context.eventBus.publish(message));
  return result;
}
