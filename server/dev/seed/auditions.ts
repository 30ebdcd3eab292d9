import type { SeedStep } from './types.js';

export const seedAuditions: SeedStep = () => Promise.resolve();
