import type { z } from 'zod';
import type { AppContext } from './context.js';
import type { Route } from './http/route.js';
import type { JobHandler } from './jobs/job.js';
import type { ChannelAuthorizer, SocketCommand } from './realtime/types.js';

/** What a feature's `feature.ts` contributes to the server. `features.ts` lists every feature. */
export interface Feature {
  routes?: Route[];
  jobs?: JobHandler[];
  /** Authorizers by channel prefix: `group` authorizes `group:<uuid>`. */
  channels?: Record<string, ChannelAuthorizer>;
  socketCommands?: SocketCommand[];
  /** Schemas of the realtime events that the feature publishes; they become OpenAPI components. */
  events?: z.ZodObject[];
  notifications?: Record<string, { type: string }>;
  /** Starts per-node state and returns the function that stops it. */
  start?: (context: AppContext) => Promise<() => Promise<void>>;
}
