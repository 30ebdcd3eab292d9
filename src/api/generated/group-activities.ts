/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  FanGroupRecord,
  GroupActivity,
  GroupActivityInput,
  GroupActivityPage,
  GroupEntry,
  GroupEntryInput,
  GroupEntryLikeInput,
  GroupEntryPage,
  GroupVoteInput,
  ListGroupActivitiesParams,
  ListGroupEntriesParams
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listGroupActivities = (
    params: ListGroupActivitiesParams,
 options?: SecondParameter<typeof sendRequest<GroupActivityPage>>,) => {
      return sendRequest<GroupActivityPage>(
      {url: `/group-activities`, method: 'GET',
        params
    },
      options);
    }
  export const getGroupActivity = (
    activityId: string,
 options?: SecondParameter<typeof sendRequest<GroupActivity>>,) => {
      return sendRequest<GroupActivity>(
      {url: `/group-activities/${activityId}`, method: 'GET'
    },
      options);
    }
  export const castGroupVote = (
    activityId: string,
    groupVoteInput: GroupVoteInput,
 options?: SecondParameter<typeof sendRequest<GroupActivity>>,) => {
      return sendRequest<GroupActivity>(
      {url: `/group-activities/${activityId}/vote`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: groupVoteInput
    },
      options);
    }
  export const getFanGroupRecord = (
    groupId: string,
 options?: SecondParameter<typeof sendRequest<FanGroupRecord>>,) => {
      return sendRequest<FanGroupRecord>(
      {url: `/groups/${groupId}/record`, method: 'GET'
    },
      options);
    }
  export const saveGroupActivity = (
    activityId: string,
    groupActivityInput: GroupActivityInput,
 options?: SecondParameter<typeof sendRequest<GroupActivity>>,) => {
      return sendRequest<GroupActivity>(
      {url: `/staff/group-activities/${activityId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: groupActivityInput
    },
      options);
    }
  export const cancelGroupActivity = (
    activityId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/group-activities/${activityId}`, method: 'DELETE'
    },
      options);
    }
  export const listGroupEntries = (
    activityId: string,
    params: ListGroupEntriesParams,
 options?: SecondParameter<typeof sendRequest<GroupEntryPage>>,) => {
      return sendRequest<GroupEntryPage>(
      {url: `/group-activities/${activityId}/entries`, method: 'GET',
        params
    },
      options);
    }
  export const postGroupEntry = (
    activityId: string,
    entryId: string,
    groupEntryInput: GroupEntryInput,
 options?: SecondParameter<typeof sendRequest<GroupEntry>>,) => {
      return sendRequest<GroupEntry>(
      {url: `/group-activities/${activityId}/entries/${entryId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: groupEntryInput
    },
      options);
    }
  export const deleteGroupEntry = (
    activityId: string,
    entryId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/group-activities/${activityId}/entries/${entryId}`, method: 'DELETE'
    },
      options);
    }
  export const setGroupEntryLiked = (
    activityId: string,
    entryId: string,
    groupEntryLikeInput: GroupEntryLikeInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/group-activities/${activityId}/entries/${entryId}/like`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: groupEntryLikeInput
    },
      options);
    }
  export type ListGroupActivitiesResult = NonNullable<Awaited<ReturnType<typeof listGroupActivities>>>
export type GetGroupActivityResult = NonNullable<Awaited<ReturnType<typeof getGroupActivity>>>
export type CastGroupVoteResult = NonNullable<Awaited<ReturnType<typeof castGroupVote>>>
export type GetFanGroupRecordResult = NonNullable<Awaited<ReturnType<typeof getFanGroupRecord>>>
export type SaveGroupActivityResult = NonNullable<Awaited<ReturnType<typeof saveGroupActivity>>>
export type CancelGroupActivityResult = NonNullable<Awaited<ReturnType<typeof cancelGroupActivity>>>
export type ListGroupEntriesResult = NonNullable<Awaited<ReturnType<typeof listGroupEntries>>>
export type PostGroupEntryResult = NonNullable<Awaited<ReturnType<typeof postGroupEntry>>>
export type DeleteGroupEntryResult = NonNullable<Awaited<ReturnType<typeof deleteGroupEntry>>>
export type SetGroupEntryLikedResult = NonNullable<Awaited<ReturnType<typeof setGroupEntryLiked>>>
