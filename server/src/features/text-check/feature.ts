import type { Feature } from '../../feature.js';

export const textCheckFeature: Feature = {};
