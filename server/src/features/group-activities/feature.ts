import type { Feature } from '../../feature.js';

export const groupActivitiesFeature: Feature = {};
