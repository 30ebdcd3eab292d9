import type { Feature } from '../../feature.js';
import { handleJob } from '../../jobs/job.js';
import { sendSlotAlerts, sendSlotAlertsJob } from './alerts.js';
import { callBookingChangedEvent, callNotifications } from './events.js';

export const callsFeature: Feature = {
  jobs: [handleJob(sendSlotAlertsJob, sendSlotAlerts)],
  events: [callBookingChangedEvent],
  notifications: callNotifications,
};
