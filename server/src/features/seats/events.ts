import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { defineEvent, getUserChannel, publishEvent } from '../../realtime/publish.js';

/** The seat count, the status or the details changed. */
export const hostedEventChangedEvent = defineEvent(
  'HostedEventChangedEvent',
  'hosted_event_changed',
  {
    eventId: z.string(),
  },
);

/** An attendee connected, left, asked to publish, was moderated or was checked in. */
export const attendeesChangedEvent = defineEvent('AttendeesChangedEvent', 'attendees_changed', {
  eventId: z.string(),
});

export function publishEventChange(context: AppContext, eventId: string): void {
  publishEvent(context, hostedEventChangedEvent, {
    type: 'hosted_event_changed',
    channel: `event:${eventId}`,
    eventId,
  });
}

export function publishAttendeesChange(
  context: AppContext,
  eventId: string,
  userIds: string[],
): void {
  for (const userId of userIds) {
    publishEvent(context, attendeesChangedEvent, {
      type: 'attendees_changed',
      channel: getUserChannel(userId),
      eventId,
    });
  }
}
