import {z} from 'zod';

import {en} from '../locales/en';
import {codeSchema} from './text';

export type StateCode = keyof typeof en.states;
export const STATE_CODES = Object.keys(en.states) as StateCode[];

export const stateSchema = codeSchema.pipe(
  z.enum(STATE_CODES, {error: 'not_in_list'}),
);
