import type { SeedStep } from './types.js';

export const seedQa: SeedStep = () => Promise.resolve();
