import type {FeatureSeed} from './seed.types';

export const microAtmSeed: FeatureSeed = {};
