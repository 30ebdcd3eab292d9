import type { Feature } from '../../feature.js';

export const accountDeletionFeature: Feature = {};
