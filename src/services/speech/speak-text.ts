import {type Language, SECOND_MS} from '@contract';

import type {SpeechEngine} from './speech.types';

/** A later start could tell the next customer this one's result. */
const ENGINE_START_TIMEOUT_MS = 10 * SECOND_MS;

/** Speaks `text` in a voice of `language`, an Indian one if there is one. Rejects if it cannot. */
export async function speakText(
  engine: SpeechEngine,
  text: string,
  language: Language,
): Promise<void> {
  const deadline = Date.now() + ENGINE_START_TIMEOUT_MS;
  const tags = await engine.listLanguageTags();
  const languageTag =
    tags.find(tag => tag === `${language}-IN`) ??
    tags.find(tag => tag.split('-')[0] === language);
  if (!languageTag) throw new Error(`No voice for language "${language}"`);
  if (Date.now() > deadline)
    throw new Error(`Engine start exceeded ${ENGINE_START_TIMEOUT_MS} ms`);
  await engine.speak(text, languageTag);
}
