import type { Feature } from '../../feature.js';

export const roomsFeature: Feature = {};
