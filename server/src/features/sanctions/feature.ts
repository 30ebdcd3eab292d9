import type { Feature } from '../../feature.js';

export const sanctionsFeature: Feature = {};
