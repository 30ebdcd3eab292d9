import type { Feature } from '../../feature.js';

export const settingsFeature: Feature = {};
