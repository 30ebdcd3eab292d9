import type { SeedStep } from './types.js';

export const seedShop: SeedStep = () => Promise.resolve();
