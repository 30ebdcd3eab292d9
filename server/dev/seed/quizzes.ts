import type { SeedStep } from './types.js';

export const seedQuizzes: SeedStep = () => Promise.resolve();
