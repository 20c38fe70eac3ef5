import type {FeatureSeed} from './seed.types';

export const rechargeSeed: FeatureSeed = {};
