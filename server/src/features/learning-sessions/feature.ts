import type { Feature } from '../../feature.js';

export const learningSessionsFeature: Feature = {};
