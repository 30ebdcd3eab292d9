import { z } from 'zod';
import type { Feature } from '../../feature.js';
import { definePublicRoute, defineRoute } from '../../http/route.js';
import { handleJob } from '../../jobs/job.js';
import { processMediaJob } from './jobs.js';
import { processMedia } from './process.js';
import { mediaAssetSchema, mediaFileNameSchema, mediaPurposeSchema } from './schemas.js';
import { getOwnMedia, sendMediaFile } from './serve.js';
import { uploadMedia } from './upload.js';

export const mediaFeature: Feature = {
  routes: [
    defineRoute({
      method: 'post',
      path: '/media',
      operationId: 'uploadMedia',
      access: 'user',
      rateLimit: { name: 'uploads', maxCount: 100, windowSeconds: 3600 },
      multipartBody: z.object({
        purpose: mediaPurposeSchema,
        file: z.string().meta({ format: 'binary' }),
      }),
      response: mediaAssetSchema,
      status: 201,
      handler: ({ context, user, request, response }) =>
        uploadMedia(context, user, request, response),
    }),
    defineRoute({
      method: 'get',
      path: '/media/:mediaId',
      operationId: 'getMedia',
      access: 'user',
      params: z.object({ mediaId: z.uuid() }),
      response: mediaAssetSchema,
      handler: ({ context, user, params }) => getOwnMedia(context, user, params.mediaId),
    }),
    definePublicRoute({
      method: 'get',
      path: '/media/:mediaId/:fileName',
      operationId: 'downloadMediaFile',
      params: z.object({ mediaId: z.uuid(), fileName: mediaFileNameSchema }),
      query: z.object({ expires: z.coerce.number().optional(), signature: z.string().optional() }),
      contentType: 'application/octet-stream',
      handler: ({ context, params, query, response }) =>
        sendMediaFile(context, { ...params, ...query }, response),
    }),
  ],
  jobs: [handleJob(processMediaJob, processMedia)],
};
