import Speech from '@mhpdev/react-native-speech';
import {Platform} from 'react-native';

import type {SpeechEngine} from './speech.types';

/** The library defaults to 0.5 on both platforms, which is half speed on Android. */
const NORMAL_RATE = Platform.OS === 'android' ? 1 : 0.5;

export const phoneSpeech: SpeechEngine = {
  async listLanguageTags() {
    const voices = await Speech.getAvailableVoices();
    return voices.map(voice => voice.language);
  },

  async speak(text, languageTag) {
    await Speech.stop();
    await Speech.speak(text, {
      language: languageTag,
      rate: NORMAL_RATE,
      ducking: true,
    });
  },
};
