import { z } from 'zod';
import { defineEvent } from '../../../realtime/publish.js';
import type { NotificationKind } from '../../notifications/service.js';

export const liveCallNotifications = {
  starAbsent: { type: 'liveCalls.starAbsent', category: 'bookings' },
  fanAbsent: { type: 'liveCalls.fanAbsent', category: 'bookings' },
  missedByYou: { type: 'liveCalls.missedByYou', category: 'bookings' },
  endedByStaff: { type: 'liveCalls.endedByStaff', category: 'bookings' },
} satisfies Record<string, NotificationKind>;

export const liveCallChangedEvent = defineEvent('LiveCallChangedEvent', 'live_call_changed', {
  slotId: z.string(),
});
