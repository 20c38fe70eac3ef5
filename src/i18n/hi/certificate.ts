import type {certificate as english} from '../en/certificate';

export const certificate: typeof english = {};
