import type { AppContext } from '../../context.js';
import type { ContentHandler } from '../cases/content-handler.js';
import { isReportable } from '../visibility/reportable.js';
import { cancelEvent } from './cancellation.js';
import { getEventPath } from './notifications.js';
import { findEvent, updateEvent } from './records.js';
import { isEventFinished, type HostedEventRow } from './timing.js';

export const EVENT_CONTENT_TYPES = { session: 'learning_session', meetup: 'meetup' } as const;

export function createEventContentHandler(
  kind: HostedEventRow['kind'],
  listDetailLines: (context: AppContext, eventId: string) => Promise<string[]>,
): ContentHandler {
  return {
    async findContent(context, id, reporterId) {
      const event = await findEvent(context, id);
      if (event?.kind !== kind || (reporterId && !isReportable(event.visibility))) return undefined;
      return {
        authorId: event.starId,
        text: [event.title, event.description, ...(await listDetailLines(context, id))].join('\n'),
        mediaIds: event.coverMediaId ? [event.coverMediaId] : [],
        visibility: event.visibility,
        audienceCount: event.takenCount,
        path: getEventPath(event),
      };
    },

    async setVisibility(context, id, visibility) {
      const event = await updateEvent(context, id, { visibility });
      if (visibility === 'removed' && !isEventFinished(event))
        await cancelEvent(context, event, 'staff');
    },
  };
}
