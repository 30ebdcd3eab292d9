/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  ListLiveRoomsParams,
  LiveRoomPage
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listLiveRooms = (
    params?: ListLiveRoomsParams,
 options?: SecondParameter<typeof sendRequest<LiveRoomPage>>,) => {
      return sendRequest<LiveRoomPage>(
      {url: `/staff/rooms`, method: 'GET',
        params
    },
      options);
    }
  export const endLiveRoom = (
    roomId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/rooms/${roomId}/end`, method: 'POST'
    },
      options);
    }
  export type ListLiveRoomsResult = NonNullable<Awaited<ReturnType<typeof listLiveRooms>>>
export type EndLiveRoomResult = NonNullable<Awaited<ReturnType<typeof endLiveRoom>>>
