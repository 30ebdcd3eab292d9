/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  CheckIn,
  CheckInCounts,
  CheckInInput,
  Meetup,
  MeetupInput
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const getMeetup = (
    meetupId: string,
 options?: SecondParameter<typeof sendRequest<Meetup>>,) => {
      return sendRequest<Meetup>(
      {url: `/meetups/${meetupId}`, method: 'GET'
    },
      options);
    }
  export const saveMeetup = (
    meetupId: string,
    meetupInput: MeetupInput,
 options?: SecondParameter<typeof sendRequest<Meetup>>,) => {
      return sendRequest<Meetup>(
      {url: `/studio/meetups/${meetupId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: meetupInput
    },
      options);
    }
  export const listTimeZones = (
    
 options?: SecondParameter<typeof sendRequest<string[]>>,) => {
      return sendRequest<string[]>(
      {url: `/studio/time-zones`, method: 'GET'
    },
      options);
    }
  export const getCheckInCounts = (
    meetupId: string,
 options?: SecondParameter<typeof sendRequest<CheckInCounts>>,) => {
      return sendRequest<CheckInCounts>(
      {url: `/meetups/${meetupId}/check-ins`, method: 'GET'
    },
      options);
    }
  export const checkInTicket = (
    meetupId: string,
    checkInInput: CheckInInput,
 options?: SecondParameter<typeof sendRequest<CheckIn>>,) => {
      return sendRequest<CheckIn>(
      {url: `/meetups/${meetupId}/check-ins`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: checkInInput
    },
      options);
    }
  export type GetMeetupResult = NonNullable<Awaited<ReturnType<typeof getMeetup>>>
export type SaveMeetupResult = NonNullable<Awaited<ReturnType<typeof saveMeetup>>>
export type ListTimeZonesResult = NonNullable<Awaited<ReturnType<typeof listTimeZones>>>
export type GetCheckInCountsResult = NonNullable<Awaited<ReturnType<typeof getCheckInCounts>>>
export type CheckInTicketResult = NonNullable<Awaited<ReturnType<typeof checkInTicket>>>
