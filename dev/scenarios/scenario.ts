import type { Transaction } from '@/src/database/database';
import type { Services } from '@/src/services/services';

/** A starting state for the preview, a screenshot or a test. */
export interface Scenario {
  /** Fills an empty database. */
  seedDatabase?: (transaction: Transaction, services: Services) => Promise<void>;
  /** Replaces services, for example with one that fails. */
  overrideServices?: (services: Services) => Partial<Services>;
}
