import type { SeedStep } from './types.js';

export const seedCalls: SeedStep = () => Promise.resolve();
