import type { Feature } from '../../feature.js';

export const greetingsFeature: Feature = {};
