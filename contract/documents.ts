/** A file that a callable generates, and that the app saves or shares. */
export interface DocumentFile {
  /** A file name with its extension. */
  name: string;
  mime_type: 'application/pdf' | 'text/csv';
  base64: string;
}
