/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  AttendeePage,
  EventRoster,
  HostedEventPage,
  ListEventAttendeesParams,
  ListHostedEventsParams,
  ParticipantChanges
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listHostedEvents = (
    params?: ListHostedEventsParams,
 options?: SecondParameter<typeof sendRequest<HostedEventPage>>,) => {
      return sendRequest<HostedEventPage>(
      {url: `/events`, method: 'GET',
        params
    },
      options);
    }
  export const cancelSeat = (
    eventId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/events/${eventId}/seat`, method: 'DELETE'
    },
      options);
    }
  export const enterEventRoom = (
    eventId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/events/${eventId}/room-entry`, method: 'POST'
    },
      options);
    }
  export const listEventAttendees = (
    eventId: string,
    params?: ListEventAttendeesParams,
 options?: SecondParameter<typeof sendRequest<AttendeePage>>,) => {
      return sendRequest<AttendeePage>(
      {url: `/events/${eventId}/attendees`, method: 'GET',
        params
    },
      options);
    }
  export const cancelHostedEvent = (
    eventId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/events/${eventId}/cancellation`, method: 'POST'
    },
      options);
    }
  export const endHostedEvent = (
    eventId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/studio/events/${eventId}/end`, method: 'POST'
    },
      options);
    }
  export const getEventRoster = (
    eventId: string,
 options?: SecondParameter<typeof sendRequest<EventRoster>>,) => {
      return sendRequest<EventRoster>(
      {url: `/studio/events/${eventId}/roster`, method: 'GET'
    },
      options);
    }
  export const moderateEventParticipant = (
    eventId: string,
    userId: string,
    participantChanges: ParticipantChanges,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/studio/events/${eventId}/participants/${userId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: participantChanges
    },
      options);
    }
  export type ListHostedEventsResult = NonNullable<Awaited<ReturnType<typeof listHostedEvents>>>
export type CancelSeatResult = NonNullable<Awaited<ReturnType<typeof cancelSeat>>>
export type EnterEventRoomResult = NonNullable<Awaited<ReturnType<typeof enterEventRoom>>>
export type ListEventAttendeesResult = NonNullable<Awaited<ReturnType<typeof listEventAttendees>>>
export type CancelHostedEventResult = NonNullable<Awaited<ReturnType<typeof cancelHostedEvent>>>
export type EndHostedEventResult = NonNullable<Awaited<ReturnType<typeof endHostedEvent>>>
export type GetEventRosterResult = NonNullable<Awaited<ReturnType<typeof getEventRoster>>>
export type ModerateEventParticipantResult = NonNullable<Awaited<ReturnType<typeof moderateEventParticipant>>>
