import type { SeedStep } from './types.js';

export const seedModeration: SeedStep = () => Promise.resolve();
