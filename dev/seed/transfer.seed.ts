import type {FeatureSeed} from './seed.types';

export const transferSeed: FeatureSeed = {};
