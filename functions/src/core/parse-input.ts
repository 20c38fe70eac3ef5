import type {z} from 'zod';

import {Refusal} from './refusal';

/** Parses `data`, or refuses with `invalid_input` and the first issue's field and code. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  data: unknown,
): Output {
  const parsed = schema.safeParse(data, {
    error: issue => (issue.input === undefined ? 'required' : 'format'),
  });
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new Refusal('invalid_input', {
    field: issue?.path.join('.'),
    code: issue?.message,
  });
}
