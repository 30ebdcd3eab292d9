import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ListHostedEventsParams } from '@/api/generated/api.schemas';
import {
  getCertificate,
  getLearningSession,
  listCertificates,
  listSessionQuestions,
} from '@/api/generated/learning-sessions';
import { getCheckInCounts, getMeetup, listTimeZones } from '@/api/generated/meetups';
import { getEventRoster, listEventAttendees, listHostedEvents } from '@/api/generated/seats';
import { OFFLINE_QUERY_OPTIONS } from '@/api/queryClient';
import { usePagedQuery } from '@/api/usePagedQuery';
import { useChannel, useRealtimeEvents } from '@/api/useRealtime';

export const eventKeys = {
  all: ['events'] as const,
  list: (params: ListHostedEventsParams) => [...eventKeys.all, 'list', params] as const,
  event: (eventId: string) => [...eventKeys.all, 'event', eventId] as const,
  detail: (eventId: string) => [...eventKeys.event(eventId), 'detail'] as const,
  attendees: (eventId: string) => [...eventKeys.event(eventId), 'attendees'] as const,
  roster: (eventId: string) => [...eventKeys.event(eventId), 'roster'] as const,
  checkIns: (eventId: string) => [...eventKeys.event(eventId), 'checkIns'] as const,
  questions: (eventId: string) => [...eventKeys.all, 'questions', eventId] as const,
  certificates: () => [...eventKeys.all, 'certificates'] as const,
  certificate: (certificateId: string) => [...eventKeys.certificates(), certificateId] as const,
};

export const useHostedEvents = (params: ListHostedEventsParams) =>
  usePagedQuery(eventKeys.list(params), (cursor) => listHostedEvents({ ...params, cursor }), {
    ...(params.scope === 'booked' && OFFLINE_QUERY_OPTIONS),
    staleTime: 0,
  });

/** Refetches an event's queries when its seats, status or attendees change. */
function useEventUpdates(eventId: string): void {
  const queryClient = useQueryClient();
  const refetchEvent = () =>
    void queryClient.invalidateQueries({ queryKey: eventKeys.event(eventId) });
  useChannel(`event:${eventId}`, refetchEvent);
  useRealtimeEvents((event) => {
    if (event.type === 'attendees_changed' && event.eventId === eventId) refetchEvent();
  });
}

export function useLearningSession(sessionId: string) {
  useEventUpdates(sessionId);
  return useQuery({
    queryKey: eventKeys.detail(sessionId),
    queryFn: () => getLearningSession(sessionId),
  });
}

/** Stored on the device, so that the ticket opens at a venue without a signal. */
export function useMeetup(meetupId: string) {
  useEventUpdates(meetupId);
  return useQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: eventKeys.detail(meetupId),
    queryFn: () => getMeetup(meetupId),
  });
}

export const useAttendees = (eventId: string) =>
  usePagedQuery(eventKeys.attendees(eventId), (cursor) =>
    listEventAttendees(eventId, { cursor, limit: 50 }),
  );

export const useRoster = (eventId: string) =>
  useQuery({ queryKey: eventKeys.roster(eventId), queryFn: () => getEventRoster(eventId) });

export const useCheckInCounts = (meetupId: string) =>
  useQuery({ queryKey: eventKeys.checkIns(meetupId), queryFn: () => getCheckInCounts(meetupId) });

export function useSessionQuestions(sessionId: string) {
  const queryClient = useQueryClient();
  const queryKey = eventKeys.questions(sessionId);
  useRealtimeEvents((event) => {
    if (event.type === 'session_questions_changed')
      void queryClient.invalidateQueries({ queryKey });
  });
  return usePagedQuery(queryKey, (cursor) =>
    listSessionQuestions(sessionId, { cursor, limit: 50 }),
  );
}

export const useCertificates = () =>
  usePagedQuery(eventKeys.certificates(), (cursor) => listCertificates({ cursor }));

export const useCertificate = (certificateId: string) =>
  useQuery({
    queryKey: eventKeys.certificate(certificateId),
    queryFn: () => getCertificate(certificateId),
  });

export const useTimeZones = () =>
  useQuery({ queryKey: ['timeZones'], queryFn: () => listTimeZones(), staleTime: Infinity });
