/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  DownloadMediaFileParams,
  MediaAsset,
  UploadMediaBody
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const uploadMedia = (
    uploadMediaBody: UploadMediaBody,
 options?: SecondParameter<typeof sendRequest<MediaAsset>>,) => {const formData = new FormData();
formData.append(`purpose`, uploadMediaBody.purpose)
formData.append(`file`, uploadMediaBody.file)

      return sendRequest<MediaAsset>(
      {url: `/media`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }
  export const getMedia = (
    mediaId: string,
 options?: SecondParameter<typeof sendRequest<MediaAsset>>,) => {
      return sendRequest<MediaAsset>(
      {url: `/media/${mediaId}`, method: 'GET'
    },
      options);
    }
  export const downloadMediaFile = (
    mediaId: string,
    fileName: 'small.webp' | 'medium.webp' | 'large.jpg' | 'blurred.webp' | 'video.mp4',
    params?: DownloadMediaFileParams,
 options?: SecondParameter<typeof sendRequest<string>>,) => {
      return sendRequest<string>(
      {url: `/media/${mediaId}/${fileName}`, method: 'GET',
        params
    },
      options);
    }
  export type UploadMediaResult = NonNullable<Awaited<ReturnType<typeof uploadMedia>>>
export type GetMediaResult = NonNullable<Awaited<ReturnType<typeof getMedia>>>
export type DownloadMediaFileResult = NonNullable<Awaited<ReturnType<typeof downloadMediaFile>>>
