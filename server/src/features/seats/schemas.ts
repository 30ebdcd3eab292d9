import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.js';
import { ROOM_ROLES } from '../../db/schema/rooms.js';
import {
  CANCELLATION_CAUSES,
  HOSTED_EVENT_KINDS,
  HOSTED_EVENT_MODES,
  HOSTED_EVENT_STATUSES,
} from '../../db/schema/seats.js';
import { mediaAssetSchema } from '../media/schemas.js';
import { createCheckedTextSchema, holdableTextShape } from '../text-check/schemas.js';
import { fieldSchema } from '../users/field.js';
import { userSummarySchema } from '../users/summary.js';
import { visibilitySchema } from '../visibility/schemas.js';

const eventKindSchema = z.enum(HOSTED_EVENT_KINDS).meta({ id: 'HostedEventKind' });

export const eventInputShape = {
  title: createCheckedTextSchema(80, 1, 'label'),
  description: createCheckedTextSchema(1000, 0),
  coverMediaId: z.uuid().nullable(),
  durationMin: z.int().min(15).max(240),
  ...holdableTextShape,
};

const venueSchema = z
  .object({
    name: z.string(),
    address: z.string(),
    timeZone: z.string(),
    /** The wall-clock time at the venue, such as `2027-03-14T18:30`. */
    localStartAt: z.string(),
  })
  .meta({ id: 'Venue' });

export const hostedEventSchema = z
  .object({
    id: z.string(),
    kind: eventKindSchema,
    mode: z.enum(HOSTED_EVENT_MODES),
    star: userSummarySchema,
    field: fieldSchema,
    occupation: z.string(),
    title: z.string(),
    description: z.string(),
    cover: mediaAssetSchema.or(z.null()),
    venue: venueSchema.or(z.null()),
    visibility: visibilitySchema,
    status: z.enum(HOSTED_EVENT_STATUSES),
    cancellationCause: z.enum(CANCELLATION_CAUSES).nullable(),
    startAt: z.date(),
    endAt: z.date(),
    /** Null for an offline event. */
    roomOpensAt: z.date().nullable(),
    durationMin: z.number(),
    priceCents: z.number(),
    capacity: z.number(),
    /** A seat that the viewer has reserved but not paid for counts as available. */
    availableCount: z.number(),
    hasSeat: z.boolean(),
  })
  .meta({ id: 'HostedEvent' });
export type HostedEvent = z.infer<typeof hostedEventSchema>;

export const hostedEventPageSchema = createPageSchema(hostedEventSchema).meta({
  id: 'HostedEventPage',
});

export const hostedEventQuerySchema = pageQuerySchema.extend({
  /** `booked` and `hosted` are the caller's own events. */
  scope: z.enum(['listed', 'booked', 'hosted']).default('listed'),
  /** Upcoming events come soonest first, past ones newest first. */
  period: z.enum(['upcoming', 'past']).default('upcoming'),
  kind: eventKindSchema.optional(),
  starId: z.uuid().optional(),
  field: fieldSchema.optional(),
});

export const attendeePageSchema = createPageSchema(
  z
    .object({
      id: z.string(),
      user: userSummarySchema,
      attendedSeconds: z.number().nullable(),
      hasCertificate: z.boolean(),
      checkedInAt: z.date().nullable(),
    })
    .meta({ id: 'Attendee' }),
).meta({ id: 'AttendeePage' });

export const eventRosterSchema = z
  .object({
    /** Publishers first, then publish requests, oldest first. */
    participants: z.array(
      z
        .object({
          user: userSummarySchema,
          role: z.enum(ROOM_ROLES),
          isConnected: z.boolean(),
          isMutedByHost: z.boolean(),
          publishRequestedAt: z.date().nullable(),
        })
        .meta({ id: 'EventParticipant' }),
    ),
    /** Ending the event while this is above zero refunds everyone. */
    remainingRequiredSeconds: z.number(),
  })
  .meta({ id: 'EventRoster' });

export const participantChangesSchema = z
  .object({
    role: z.enum(ROOM_ROLES).optional(),
    isMutedByHost: z.boolean().optional(),
    isRemoved: z.literal(true).optional(),
  })
  .refine((changes) => Object.keys(changes).length > 0, 'At least one property is required')
  .meta({ id: 'ParticipantChanges' });
export type ParticipantChanges = z.infer<typeof participantChangesSchema>;
