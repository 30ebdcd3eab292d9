import type { Feature } from '../../feature.js';

export const souvenirsFeature: Feature = {};
