/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  FanGroup,
  FanGroupPage,
  FanGroupSettingsInput,
  GroupMessage,
  GroupMessageInput,
  GroupMessagePage,
  GroupMuteInput,
  GroupMutePage,
  GroupReactionInput,
  ListFanGroupsParams,
  ListGroupMessagesParams,
  ListGroupMutesParams
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listFanGroups = (
    params: ListFanGroupsParams,
 options?: SecondParameter<typeof sendRequest<FanGroupPage>>,) => {
      return sendRequest<FanGroupPage>(
      {url: `/groups`, method: 'GET',
        params
    },
      options);
    }
  export const getFanGroup = (
    groupId: string,
 options?: SecondParameter<typeof sendRequest<FanGroup>>,) => {
      return sendRequest<FanGroup>(
      {url: `/groups/${groupId}`, method: 'GET'
    },
      options);
    }
  export const updateFanGroup = (
    groupId: string,
    fanGroupSettingsInput: FanGroupSettingsInput,
 options?: SecondParameter<typeof sendRequest<FanGroup>>,) => {
      return sendRequest<FanGroup>(
      {url: `/groups/${groupId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: fanGroupSettingsInput
    },
      options);
    }
  export const joinFanGroup = (
    groupId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/groups/${groupId}/membership`, method: 'PUT'
    },
      options);
    }
  export const leaveFanGroup = (
    groupId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/groups/${groupId}/membership`, method: 'DELETE'
    },
      options);
    }
  export const markFanGroupRead = (
    groupId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/groups/${groupId}/read-marker`, method: 'PUT'
    },
      options);
    }
  export const listGroupMutes = (
    groupId: string,
    params?: ListGroupMutesParams,
 options?: SecondParameter<typeof sendRequest<GroupMutePage>>,) => {
      return sendRequest<GroupMutePage>(
      {url: `/groups/${groupId}/mutes`, method: 'GET',
        params
    },
      options);
    }
  export const muteGroupMember = (
    groupId: string,
    userId: string,
    groupMuteInput: GroupMuteInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/groups/${groupId}/mutes/${userId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: groupMuteInput
    },
      options);
    }
  export const unmuteGroupMember = (
    groupId: string,
    userId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/groups/${groupId}/mutes/${userId}`, method: 'DELETE'
    },
      options);
    }
  export const listGroupMessages = (
    groupId: string,
    params?: ListGroupMessagesParams,
 options?: SecondParameter<typeof sendRequest<GroupMessagePage>>,) => {
      return sendRequest<GroupMessagePage>(
      {url: `/groups/${groupId}/messages`, method: 'GET',
        params
    },
      options);
    }
  export const getGroupMessage = (
    groupId: string,
    messageId: string,
 options?: SecondParameter<typeof sendRequest<GroupMessage>>,) => {
      return sendRequest<GroupMessage>(
      {url: `/groups/${groupId}/messages/${messageId}`, method: 'GET'
    },
      options);
    }
  export const sendGroupMessage = (
    groupId: string,
    messageId: string,
    groupMessageInput: GroupMessageInput,
 options?: SecondParameter<typeof sendRequest<GroupMessage>>,) => {
      return sendRequest<GroupMessage>(
      {url: `/groups/${groupId}/messages/${messageId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: groupMessageInput
    },
      options);
    }
  export const deleteGroupMessage = (
    groupId: string,
    messageId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/groups/${groupId}/messages/${messageId}`, method: 'DELETE'
    },
      options);
    }
  export const setGroupReaction = (
    groupId: string,
    messageId: string,
    groupReactionInput: GroupReactionInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/groups/${groupId}/messages/${messageId}/reactions`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: groupReactionInput
    },
      options);
    }
  export type ListFanGroupsResult = NonNullable<Awaited<ReturnType<typeof listFanGroups>>>
export type GetFanGroupResult = NonNullable<Awaited<ReturnType<typeof getFanGroup>>>
export type UpdateFanGroupResult = NonNullable<Awaited<ReturnType<typeof updateFanGroup>>>
export type JoinFanGroupResult = NonNullable<Awaited<ReturnType<typeof joinFanGroup>>>
export type LeaveFanGroupResult = NonNullable<Awaited<ReturnType<typeof leaveFanGroup>>>
export type MarkFanGroupReadResult = NonNullable<Awaited<ReturnType<typeof markFanGroupRead>>>
export type ListGroupMutesResult = NonNullable<Awaited<ReturnType<typeof listGroupMutes>>>
export type MuteGroupMemberResult = NonNullable<Awaited<ReturnType<typeof muteGroupMember>>>
export type UnmuteGroupMemberResult = NonNullable<Awaited<ReturnType<typeof unmuteGroupMember>>>
export type ListGroupMessagesResult = NonNullable<Awaited<ReturnType<typeof listGroupMessages>>>
export type GetGroupMessageResult = NonNullable<Awaited<ReturnType<typeof getGroupMessage>>>
export type SendGroupMessageResult = NonNullable<Awaited<ReturnType<typeof sendGroupMessage>>>
export type DeleteGroupMessageResult = NonNullable<Awaited<ReturnType<typeof deleteGroupMessage>>>
export type SetGroupReactionResult = NonNullable<Awaited<ReturnType<typeof setGroupReaction>>>
