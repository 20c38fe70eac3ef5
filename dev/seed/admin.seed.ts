import type {FeatureSeed} from './seed.types';

export const adminSeed: FeatureSeed = {};
