import type { Feature } from '../../../feature.js';

export const liveCallsFeature: Feature = {};
