import type { AppContext } from '../../context.js';
import { lockId } from '../../db/locks.js';
import { hostedEvents } from '../../db/schema/seats.js';
import { AppError, requireFound } from '../../http/errors.js';
import { addMilliseconds, DAY_MS } from '../../lib/time.js';
import { submitContent } from '../cases/submit-content.js';
import { setMediaWithheld } from '../media/attachments.js';
import { cancelReminders } from '../notifications/service.js';
import { replaceScheduleEntry } from '../schedule/service.js';
import { EVENT_CONTENT_TYPES } from './content.js';
import { scheduleEventSync } from './lifecycle.js';
import { scheduleEventReminders } from './notifications.js';
import { findEvent, lockEvent, requireHost, updateEvent } from './records.js';
import { getEndAt, isEventUpcoming, type HostedEventRow } from './timing.js';

const MAX_LEAD_DAYS = 365;

type EventValues = Omit<
  HostedEventRow,
  'visibility' | 'takenCount' | 'status' | 'cancellationCause' | 'startedAt'
>;

interface EventSubmission {
  values: EventValues;
  /** The text that the product stores in its own table. */
  detailLines: string[];
  isTextHeld: boolean;
}

/** Buyers get what they paid for: only the wording and the capacity change after a sale. */
export function assertEventUnsold(event: HostedEventRow): void {
  if (event.takenCount > 0) {
    throw new AppError(
      409,
      'event_has_bookings',
      `Event ${event.id} has takenCount ${event.takenCount}`,
    );
  }
}

function assertStartInRange(startAt: Date): void {
  const now = new Date();
  if (startAt <= now || startAt > addMilliseconds(now, MAX_LEAD_DAYS * DAY_MS)) {
    const message = `startAt ${startAt.toISOString()} is not within the next ${MAX_LEAD_DAYS} days`;
    throw new AppError(400, 'event_start_out_of_range', message);
  }
}

function assertEditAllowed(
  previous: HostedEventRow,
  { values, isTextHeld }: EventSubmission,
): void {
  if (!isEventUpcoming(previous)) {
    throw new AppError(
      409,
      'event_not_editable',
      `Event ${previous.id} has started or was cancelled`,
    );
  }
  const hasSameTerms =
    values.startAt.getTime() === previous.startAt.getTime() &&
    values.durationMin === previous.durationMin &&
    values.priceCents === previous.priceCents &&
    values.mode === previous.mode;
  // A new cover or held text would hide the event from its attendees until staff decide.
  const needsReview = isTextHeld || values.coverMediaId !== previous.coverMediaId;
  if (!hasSameTerms || needsReview) assertEventUnsold(previous);
  if (values.capacity < previous.takenCount) {
    const { takenCount } = previous;
    const message = `capacity ${values.capacity} is below takenCount ${takenCount}`;
    throw new AppError(409, 'capacity_below_bookings', message, { takenCount });
  }
}

async function lockPreviousVersion(context: AppContext, { id, starId, kind }: EventValues) {
  await lockId(context, `hosted_event:${id}`);
  if (!(await findEvent(context, id))) return undefined;
  const previous = requireHost(await lockEvent(context, id), starId);
  return requireFound(previous.kind === kind ? previous : undefined, `Event ${id}`);
}

/** Creates or edits the event. Call it in the transaction that saves the product's own rows. */
export async function saveEvent(
  context: AppContext,
  submission: EventSubmission,
): Promise<HostedEventRow> {
  const { values, detailLines, isTextHeld } = submission;
  const previous = await lockPreviousVersion(context, values);
  if (previous) assertEditAllowed(previous, submission);
  assertStartInRange(values.startAt);

  const visibility = await submitContent(context, {
    targetType: EVENT_CONTENT_TYPES[values.kind],
    targetId: values.id,
    authorId: values.starId,
    text: [values.title, values.description, ...detailLines].join('\n'),
    isTextHeld,
    media: { purpose: 'cover', mediaIds: values.coverMediaId ? [values.coverMediaId] : [] },
    currentVisibility: previous?.visibility,
  });
  if (!previous) await context.db.insert(hostedEvents).values({ ...values, visibility });
  const event = await updateEvent(context, values.id, { ...values, visibility });
  if (previous?.coverMediaId && previous.coverMediaId !== event.coverMediaId) {
    await setMediaWithheld(context, [previous.coverMediaId], true);
  }

  const { id, starId, kind, startAt } = event;
  await replaceScheduleEntry(context, { id, starId, kind, startAt, endAt: getEndAt(event) });
  await scheduleEventSync(context, event);
  await cancelReminders(context, id, starId);
  await scheduleEventReminders(context, event, starId);
  return event;
}
