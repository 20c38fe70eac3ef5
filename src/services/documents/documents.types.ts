export type DocumentPick =
  | {status: 'picked'; name: string; base64: string}
  | {status: 'cancelled' | 'too_large'};

/** Lets the user choose one file of any type. It keeps no copy. */
export interface DocumentPicker {
  /** A file above `maxBytes` is not read. */
  pickDocument(maxBytes: number): Promise<DocumentPick>;
}
