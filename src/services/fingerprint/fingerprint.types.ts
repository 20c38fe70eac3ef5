/** The Android intent bridge to UIDAI registered device services. It holds no logic. */
export interface FingerprintModule {
  /** The installed apps that handle `action`. */
  listServices(action: string): Promise<{packageName: string; label: string}[]>;
  /** Starts `action` for a result. Resolves with its string extras, or `null` if cancelled. */
  startForResult(
    action: string,
    packageName: string,
    extras: Record<string, string>,
  ): Promise<Record<string, string> | null>;
}
