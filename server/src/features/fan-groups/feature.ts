import type { Feature } from '../../feature.js';
import { handleJob } from '../../jobs/job.js';
import type { ChannelAuthorizer } from '../../realtime/types.js';
import { findGroupAccess, isGroupModerator } from '../group-access/access.js';
import { postRemovedNotification } from '../group-access/removal.js';
import { setUpStarJob } from '../users/jobs.js';
import {
  groupChangedEvent,
  groupNotifications,
  messageEvent,
  messageRestoredEvent,
  messageWithdrawnEvent,
  reactionsEvent,
} from './events.js';
import { groupRoutes } from './group-routes.js';
import { createGroup } from './membership.js';
import { messageRoutes } from './message-routes.js';

const authorizeGroupChannel: ChannelAuthorizer = async (context, user, groupId) => {
  const role = (await findGroupAccess(context, user, groupId))?.role ?? 'visitor';
  return isGroupModerator(role) ? { ignoresBlocks: true } : role === 'member';
};

export const fanGroupsFeature: Feature = {
  routes: [...groupRoutes, ...messageRoutes],
  jobs: [handleJob(setUpStarJob, createGroup)],
  channels: { group: authorizeGroupChannel },
  events: [
    messageEvent,
    messageWithdrawnEvent,
    messageRestoredEvent,
    reactionsEvent,
    groupChangedEvent,
  ],
  notifications: { ...groupNotifications, postRemoved: postRemovedNotification },
};
