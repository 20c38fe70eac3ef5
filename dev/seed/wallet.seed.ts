import type {FeatureSeed} from './seed.types';

export const walletSeed: FeatureSeed = {};
