import type {ServerDependencies} from '@server/core/dependencies';

import type {SampleUser} from './sample-user';

export interface SeedContext {
  dependencies: ServerDependencies;
  admin: SampleUser;
  distributor: SampleUser;
  retailer: SampleUser;
}

/** One feature's sample data. All of it goes through the real callables. */
export interface FeatureSeed {
  /** Runs once, before the first day of history. */
  seedBeforeHistory?(context: SeedContext): Promise<unknown>;
  /** Runs for each day of history, oldest first, with the clock set to that day. */
  seedDay?(context: SeedContext, dayIndex: number): Promise<unknown>;
  /** Runs once, with the clock at the present. */
  seedAfterHistory?(context: SeedContext): Promise<unknown>;
}
