import type { SeedStep } from './types.js';

export const seedGroupActivities: SeedStep = () => Promise.resolve();
