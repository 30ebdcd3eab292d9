import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import {
  PriceTier,
  type HostedEvent,
  type LearningSession,
  type LearningSessionInput,
  type MeetupInput,
} from '@/api/generated/api.schemas';
import { toPriceTier } from '@/features/payments/components/PriceTierField';
import { amountSchema, toAmountText } from '@/lib/amountInput';
import { getDeviceTimeZone } from '@/lib/timeZone';
import { getEventType } from '../eventKinds';

export const MAX_CAPACITIES = { session: 100, online: 12, offline: 1000 };
const MAX_OBJECTIVE_COUNT = 6;
const MAX_OBJECTIVE_LENGTH = 100;
const CARD_PRICE_RANGE = { minCents: 100, maxCents: 10_000_000 };

export type EditedEvent = HostedEvent & Partial<Pick<LearningSession, 'objectives'>>;

const valuesSchema = z.object({
  type: z.enum(['session', 'online', 'offline']),
  title: z.string().trim(),
  description: z.string(),
  /** One per line. */
  objectives: z.string(),
  /** For an offline meetup, the wall-clock time at the venue. */
  startAt: z.date(),
  durationMin: z.number(),
  capacity: z.string(),
  priceTier: z.enum(PriceTier),
  cardPrice: z.string(),
  venueName: z.string().trim(),
  venueAddress: z.string().trim(),
  timeZone: z.string(),
});
export type EventFormValues = z.infer<typeof valuesSchema>;
export type EventForm = UseFormReturn<EventFormValues>;

/** Drops the bullets that people type in front of a list's lines. */
const splitObjectives = (text: string) =>
  text
    .split('\n')
    .map((line) => line.replace(/^\s*[-•*]\s+/, '').trim())
    .filter((line) => line !== '');

export function createEventSchema(t: TFunction<'events'>) {
  return valuesSchema.superRefine((values, context) => {
    function requireCondition(isMet: boolean, field: keyof EventFormValues, message: string) {
      if (!isMet) context.addIssue({ code: 'custom', path: [field], message });
    }
    const capacity = Number(values.capacity);
    const maxCapacity = MAX_CAPACITIES[values.type];
    const objectives = splitObjectives(values.objectives);
    requireCondition(values.title !== '', 'title', t('editor.titleRequired'));
    requireCondition(
      Number.isInteger(capacity) && capacity >= 1 && capacity <= maxCapacity,
      'capacity',
      t('editor.capacityRange', { maxCapacity }),
    );
    requireCondition(
      objectives.length <= MAX_OBJECTIVE_COUNT &&
        objectives.every((line) => line.length <= MAX_OBJECTIVE_LENGTH),
      'objectives',
      t('editor.objectivesLimit', {
        maxCount: MAX_OBJECTIVE_COUNT,
        maxLength: MAX_OBJECTIVE_LENGTH,
      }),
    );
    if (values.type !== 'offline') return;

    const price = amountSchema.safeParse(values.cardPrice);
    const priceCents = price.data ?? 0;
    requireCondition(values.venueName !== '', 'venueName', t('editor.venueRequired'));
    requireCondition(values.venueAddress !== '', 'venueAddress', t('editor.addressRequired'));
    requireCondition(
      priceCents >= CARD_PRICE_RANGE.minCents && priceCents <= CARD_PRICE_RANGE.maxCents,
      'cardPrice',
      price.error?.issues[0]?.message ?? t('editor.priceRange', CARD_PRICE_RANGE),
    );
  });
}

export function getNewEventValues(kind: HostedEvent['kind']): EventFormValues {
  return {
    type: kind === 'session' ? 'session' : 'online',
    title: '',
    description: '',
    objectives: '',
    startAt: dayjs().add(1, 'week').hour(18).startOf('hour').toDate(),
    durationMin: 60,
    capacity: kind === 'session' ? '40' : '12',
    priceTier: 1999,
    cardPrice: '',
    venueName: '',
    venueAddress: '',
    timeZone: getDeviceTimeZone(),
  };
}

export function getEditedEventValues(event: EditedEvent): EventFormValues {
  const { title, description, durationMin, venue } = event;
  return {
    ...getNewEventValues(event.kind),
    type: getEventType(event),
    title,
    description,
    durationMin,
    objectives: event.objectives?.join('\n') ?? '',
    startAt: dayjs(venue?.localStartAt ?? event.startAt).toDate(),
    capacity: String(event.capacity),
    priceTier: toPriceTier(event.priceCents),
    ...(venue && {
      cardPrice: toAmountText(event.priceCents),
      venueName: venue.name,
      venueAddress: venue.address,
      timeZone: venue.timeZone,
    }),
  };
}

const getOnlineTerms = ({ startAt, capacity, priceTier }: EventFormValues) => ({
  startAt: startAt.toISOString(),
  capacity: Number(capacity),
  priceCents: priceTier,
});

const getOfflineTerms = (values: EventFormValues) => ({
  localStartAt: dayjs(values.startAt).format('YYYY-MM-DDTHH:mm'),
  venue: { name: values.venueName, address: values.venueAddress, timeZone: values.timeZone },
  capacity: Number(values.capacity),
  priceCents: amountSchema.parse(values.cardPrice),
});

export function toSessionInput(
  values: EventFormValues,
  coverMediaId: string | null,
): LearningSessionInput {
  const { title, description, durationMin } = values;
  const objectives = splitObjectives(values.objectives);
  return { title, description, durationMin, coverMediaId, objectives, ...getOnlineTerms(values) };
}

export function toMeetupInput(values: EventFormValues, coverMediaId: string | null): MeetupInput {
  const { title, description, durationMin } = values;
  const terms: MeetupInput['terms'] =
    values.type === 'offline'
      ? { mode: 'offline', ...getOfflineTerms(values) }
      : { mode: 'online', ...getOnlineTerms(values) };
  return { title, description, durationMin, coverMediaId, terms };
}
