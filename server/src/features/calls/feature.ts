import type { Feature } from '../../feature.js';
import { handleJob } from '../../jobs/job.js';
import { sendSlotAlerts, sendSlotAlertsJob } from './alerts.js';
import { bookingRoutes } from './booking-routes.js';
import { callBookingChangedEvent, callNotifications } from './events.js';
import { studioRoutes } from './studio-routes.js';

export const callsFeature: Feature = {
  routes: [...bookingRoutes, ...studioRoutes],
  jobs: [handleJob(sendSlotAlertsJob, sendSlotAlerts)],
  events: [callBookingChangedEvent],
  notifications: callNotifications,
};
