import { devApi } from './api';
import type { Account } from './fixtures';

/** An event of 60 minutes, three days ahead, with a seat for each of `buyers`. */
export function createEvent(
  type: 'session' | 'online' | 'offline',
  star: Account,
  buyers: Account[] = [],
): Promise<{ id: string; title: string }> {
  return devApi.post('/dev/events', {
    type,
    starId: star.id,
    buyerIds: buyers.map(({ id }) => id),
  });
}

/** Moves the event, with the presence recorded so far, so that now is `minute` of it. */
export function skipToMinute(eventId: string, minute: number) {
  return devApi.put(`/dev/events/${eventId}/start`, { startsInSeconds: -minute * 60 });
}

export async function findOwnEventId(star: Account): Promise<string> {
  return (await star.api.get('/events?scope=hosted')).items[0].id;
}
