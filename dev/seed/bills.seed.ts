import type {FeatureSeed} from './seed.types';

export const billsSeed: FeatureSeed = {};
