import type { Feature } from '../../feature.js';

export const legalFeature: Feature = {};
