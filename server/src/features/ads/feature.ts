import type { Feature } from '../../feature.js';

export const adsFeature: Feature = {};
