import {NativeModules} from 'react-native';

import {speakText} from '@services/speech/speak-text';
import {phoneSpeech} from '@services/speech/speech.adapter';

const {RNSpeech} = NativeModules;

it("speaks in the language's voice at Android's normal rate", async () => {
  await speakText(phoneSpeech, 'Sample', 'en');
  expect(RNSpeech.speakWithOptions.mock.lastCall).toMatchObject([
    'Sample',
    {language: 'en-IN', rate: 1},
  ]);
});
