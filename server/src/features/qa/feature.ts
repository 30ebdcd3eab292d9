import type { Feature } from '../../feature.js';

export const qaFeature: Feature = {};
