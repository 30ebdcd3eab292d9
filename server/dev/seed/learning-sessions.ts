import type { SeedStep } from './types.js';

export const seedLearningSessions: SeedStep = () => Promise.resolve();
