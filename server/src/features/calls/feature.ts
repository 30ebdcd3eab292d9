import type { Feature } from '../../feature.js';

export const callsFeature: Feature = {};
