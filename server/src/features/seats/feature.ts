import type { Feature } from '../../feature.js';

export const seatsFeature: Feature = {};
