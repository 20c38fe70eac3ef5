import type {FeatureSeed} from './seed.types';

export const panSeed: FeatureSeed = {};
