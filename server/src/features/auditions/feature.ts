import type { Feature } from '../../feature.js';

export const auditionsFeature: Feature = {};
