import {useMutation} from '@tanstack/react-query';

import type {Language} from '@contract';
import {useDevices} from '@providers/devices.context';
import {speakText} from '@services/speech/speak-text';

/** `speak` never throws. `failedLanguage` is set if the latest text could not be spoken. */
export function useSpeech() {
  const {speech} = useDevices();
  const {mutate, isError, variables} = useMutation({
    mutationFn: ({text, language}: {text: string; language: Language}) =>
      speakText(speech, text, language),
  });
  return {speak: mutate, failedLanguage: isError ? variables.language : null};
}
