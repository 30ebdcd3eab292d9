import type { Feature } from '../../feature.js';

export const quizzesFeature: Feature = {};
