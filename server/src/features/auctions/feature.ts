import type { Feature } from '../../feature.js';

export const auctionsFeature: Feature = {};
