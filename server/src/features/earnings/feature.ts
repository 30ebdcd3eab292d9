import type { Feature } from '../../feature.js';

export const earningsFeature: Feature = {};
