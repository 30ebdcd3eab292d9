import type { Feature } from '../../feature.js';

export const reviewFeature: Feature = {};
