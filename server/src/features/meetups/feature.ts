import type { Feature } from '../../feature.js';

export const meetupsFeature: Feature = {};
