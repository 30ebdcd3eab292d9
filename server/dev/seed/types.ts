import type { AppContext } from '../../src/context.js';
import type { People } from './people.js';

/** Adds one feature's demo content. */
export type SeedStep = (context: AppContext, people: People) => Promise<void>;
