import type {FeatureSeed} from './seed.types';

export const supportSeed: FeatureSeed = {};
