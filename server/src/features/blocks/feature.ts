import type { Feature } from '../../feature.js';

export const blocksFeature: Feature = {};
