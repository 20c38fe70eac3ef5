import {toNestErrors} from '@hookform/resolvers';
import type {FieldError, FieldValues, Resolver} from 'react-hook-form';
import type {z} from 'zod';

/**
 * Validates a form with the schema that `getSchema` returns, and reports each field's first issue.
 * Metro resolves the library's `zodResolver` as CommonJS, which bundles react-hook-form twice.
 */
export function createSchemaResolver<Input extends FieldValues, Output>(
  getSchema: () => z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return async (values, _context, options) => {
    const result = await getSchema().safeParseAsync(values);
    if (result.success) return {values: result.data, errors: {}};

    const errorsByPath: Record<string, FieldError> = {};
    for (const {path, code, message} of result.error.issues)
      errorsByPath[path.join('.')] ??= {type: code, message};
    return {values: {}, errors: toNestErrors(errorsByPath, options)};
  };
}
