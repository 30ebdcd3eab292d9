import type { Feature } from '../../feature.js';

export const marketplaceFeature: Feature = {};
