import type { SeedStep } from './types.js';

export const seedFanGroups: SeedStep = () => Promise.resolve();
