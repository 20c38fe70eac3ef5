import {z} from 'zod';

import {createLineSchema} from './text';

/** In base64, this fits the 32 MB that a callable takes. */
export const MAX_TABLE_FILE_BYTES = 21 * 1024 * 1024;
export const MAX_TABLE_BASE64_LENGTH = (MAX_TABLE_FILE_BYTES / 3) * 4;
export const MAX_TABLE_ROW_COUNT = 50_000;

/** An uploaded CSV, text, XLS or XLSX file. Its content decides the format, not its name. */
export const tableFileSchema = z.object({
  file_name: createLineSchema(255),
  base64: z
    .string({error: 'required'})
    .max(MAX_TABLE_BASE64_LENGTH, {error: 'table_file_too_large'}),
});
export type TableFile = z.output<typeof tableFileSchema>;
