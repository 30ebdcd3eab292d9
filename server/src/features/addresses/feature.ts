import type { Feature } from '../../feature.js';

export const addressesFeature: Feature = {};
