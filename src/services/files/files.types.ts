export interface FileContent {
  /** A file name with its extension, without directories. */
  name: string;
  mimeType: 'image/png' | 'application/pdf' | 'text/csv';
  encoding: 'base64' | 'utf8';
  data: string;
}

/** Saves and shares files. A share that the user cancels resolves normally. */
export interface FileService {
  shareFile(file: FileContent): Promise<void>;
  /** Deletes the copies that `shareFile` cached. Never rejects. */
  deleteSharedFiles(): Promise<void>;
  shareText(message: string): Promise<void>;
  /** Saves `file` where the phone's file manager shows it. */
  saveFile(file: FileContent): Promise<void>;
}
