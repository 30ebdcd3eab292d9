import { and, count, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { tickets } from '../../db/schema/meetups.js';
import { seats } from '../../db/schema/seats.js';
import { runTransaction } from '../../db/transaction.js';
import { AppError, requireFound } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/service.js';
import { normalizeCode } from '../seats/codes.js';
import { publishAttendeesChange } from '../seats/events.js';
import { getEvent, lockEvent, requireHostOrStaff } from '../seats/records.js';
import { getEndAt, isEventFinished } from '../seats/timing.js';
import type { SessionUser } from '../users/session-user.js';
import { selectUserSummary } from '../users/summary.js';

async function getUnusedTicket({ db }: AppContext, meetupId: string, code: string) {
  const [ticket] = await db
    .select({
      seatId: tickets.seatId,
      checkedInAt: tickets.checkedInAt,
      attendee: selectUserSummary(seats.userId),
    })
    .from(tickets)
    .innerJoin(seats, eq(seats.id, tickets.seatId))
    .where(and(eq(tickets.code, normalizeCode(code)), eq(seats.eventId, meetupId)));
  if (!ticket)
    throw new AppError(404, 'ticket_unknown', `Meetup ${meetupId} has no ticket with this code`);

  const { seatId, checkedInAt, attendee } = ticket;
  if (checkedInAt) {
    const message = `Ticket of seat ${seatId} was checked in at ${checkedInAt.toISOString()}`;
    throw new AppError(409, 'ticket_used', message, {
      checkedInAt,
      attendeeName: attendee.displayName,
    });
  }
  return ticket;
}

/** The event's lock makes one of two simultaneous scans the second. */
export function checkInTicket(
  context: AppContext,
  user: SessionUser,
  meetupId: string,
  code: string,
) {
  return runTransaction(context, async (context) => {
    const meetup = requireHostOrStaff(await lockEvent(context, meetupId), user);
    const checkedInAt = new Date();
    if (isEventFinished(meetup) || checkedInAt >= getEndAt(meetup)) {
      throw new AppError(409, 'event_finished', `Meetup ${meetupId} has ended or was cancelled`);
    }

    const { seatId, attendee } = await getUnusedTicket(context, meetupId, code);
    await context.db.update(tickets).set({ checkedInAt }).where(eq(tickets.seatId, seatId));
    if (user.role === 'staff') {
      await recordAuditEntry(context, {
        actorId: user.id,
        action: 'ticket.check_in',
        targetId: seatId,
      });
    }
    publishAttendeesChange(context, meetupId, [meetup.starId, attendee.id]);
    return { attendee, checkedInAt };
  });
}

export async function getCheckInCounts(context: AppContext, user: SessionUser, meetupId: string) {
  requireHostOrStaff(await getEvent(context, meetupId), user);
  const [counts] = await context.db
    .select({ ticketCount: count(), checkedInCount: count(tickets.checkedInAt) })
    .from(tickets)
    .innerJoin(seats, eq(seats.id, tickets.seatId))
    .where(eq(seats.eventId, meetupId));
  return requireFound(counts, 'Aggregate row');
}
