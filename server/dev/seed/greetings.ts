import type { SeedStep } from './types.js';

export const seedGreetings: SeedStep = () => Promise.resolve();
