/** The phone's text-to-speech engine. Both methods reject if the phone has none. */
export interface SpeechEngine {
  /** Returns the BCP 47 tag of each voice, such as `hi-IN`. */
  listLanguageTags(): Promise<string[]>;
  /** Starts to speak `text`, in place of anything that is being spoken. */
  speak(text: string, languageTag: string): Promise<void>;
}
