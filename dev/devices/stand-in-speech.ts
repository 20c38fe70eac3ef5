import {create} from 'zustand';

import {LANGUAGES} from '@contract';
import type {SpeechEngine} from '@services/speech/speech.types';

import {defineSwitch} from './switches';

const getSpeechState = defineSwitch('speech', [
  'ready',
  'no_voice',
  'no_engine',
]);

/** What a phone would have said, oldest first. The dev panel lists it. */
export const useUtterances = create<{utterances: string[]}>(() => ({
  utterances: [],
}));

/** A silent engine that follows the `speech` switch. */
export const standInSpeech: SpeechEngine = {
  async listLanguageTags() {
    if (getSpeechState() === 'no_engine')
      throw new Error('Failed to initialize TTS engine');
    if (getSpeechState() === 'no_voice') return [];
    return LANGUAGES.map(language => `${language}-IN`);
  },
  async speak(text, languageTag) {
    useUtterances.setState(({utterances}) => ({
      utterances: [...utterances, `${languageTag}: ${text}`],
    }));
  },
};
