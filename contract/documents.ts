/** A generated file that the app saves or shares. */
export interface DocumentFile {
  /** A file name with its extension. */
  name: string;
  mime_type: 'application/pdf' | 'image/png' | 'text/csv';
  base64: string;
}
