import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Ticket from 'lucide-react-native/icons/ticket';
import type { HostedEvent } from '@/api/generated/api.schemas';

export const EVENT_KINDS = {
  session: { icon: GraduationCap, path: '/sessions', contentType: 'learning_session' },
  meetup: { icon: Ticket, path: '/meetups', contentType: 'meetup' },
} as const;

type EventKey = Pick<HostedEvent, 'id' | 'kind'>;

export const getEventPath = ({ id, kind }: EventKey) => `${EVENT_KINDS[kind].path}/${id}`;

/** Names a class, an online meetup or an offline meetup in translation keys. */
export const getEventType = ({ kind, mode }: Pick<HostedEvent, 'kind' | 'mode'>) =>
  kind === 'session' ? kind : mode;

export const isEventFinished = ({ status }: HostedEvent) =>
  status === 'ended' || status === 'cancelled';

export const getEventImageUrl = ({ cover, star }: HostedEvent) =>
  cover?.mediumUrl ?? star.portraitUrl;

/** Rounded down, so that a figure never reads as the required 80% when it is less. */
export function getAttendance(attendedSeconds: number, durationMin: number) {
  return {
    minutes: Math.floor(attendedSeconds / 60),
    percent: Math.floor((attendedSeconds * 100) / (durationMin * 60)),
  };
}
