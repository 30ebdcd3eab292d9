import type { SeedStep } from './types.js';

export const seedAds: SeedStep = () => Promise.resolve();
