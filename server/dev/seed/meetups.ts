import type { SeedStep } from './types.js';

export const seedMeetups: SeedStep = () => Promise.resolve();
