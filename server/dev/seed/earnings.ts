import type { SeedStep } from './types.js';

export const seedEarnings: SeedStep = () => Promise.resolve();
