import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { defineEvent, getUserChannel, publishEvent } from '../../realtime/publish.js';
import type { NotificationKind } from '../notifications/service.js';
import type { CallSlot } from './slots.js';

export const callNotifications = {
  booked: { type: 'calls.booked', category: 'bookings' },
  cancelledByFan: { type: 'calls.cancelledByFan', category: 'bookings' },
  cancelledByStar: { type: 'calls.cancelledByStar', category: 'bookings' },
  cancelled: { type: 'calls.cancelled', category: 'bookings' },
  dayReminder: { type: 'calls.dayReminder', category: 'bookings' },
  lobbyReminder: { type: 'calls.lobbyReminder', category: 'bookings' },
  slotsOpened: { type: 'calls.slotsOpened', category: 'bookings' },
} satisfies Record<string, NotificationKind>;

export const callBookingChangedEvent = defineEvent(
  'CallBookingChangedEvent',
  'call_booking_changed',
  { slotId: z.string() },
);

/** Makes both participants' apps reload the booking and the lists that show it. */
export function publishBookingChange(
  context: AppContext,
  slot: Pick<CallSlot, 'id' | 'starId' | 'bookedBy'>,
): void {
  for (const userId of slot.bookedBy ? [slot.starId, slot.bookedBy] : [slot.starId]) {
    publishEvent(context, callBookingChangedEvent, {
      type: 'call_booking_changed',
      channel: getUserChannel(userId),
      slotId: slot.id,
    });
  }
}
