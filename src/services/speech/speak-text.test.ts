import {speakText} from './speak-text';

const createEngine = tags => ({
  listLanguageTags: async () => tags,
  speak: jest.fn(),
});

afterEach(() => jest.useRealTimers());

test.each([
  [['en-US', 'en-IN', 'hi-IN'], 'en-IN'],
  [['hi-IN', 'en-GB'], 'en-GB'],
])('of the voices %j, English uses %s', async (tags, expectedTag) => {
  const engine = createEngine(tags);
  await speakText(engine, 'Sample', 'en');
  expect(engine.speak).toHaveBeenCalledWith('Sample', expectedTag);
});

test('a voice of another language is never used', async () => {
  const engine = createEngine(['en-IN', 'hil-PH']);
  await expect(speakText(engine, 'नमूना', 'hi')).rejects.toThrow('No voice');
  expect(engine.speak).not.toHaveBeenCalled();
});

test('an engine that starts late stays silent', async () => {
  jest.useFakeTimers();
  const engine = createEngine(['en-IN']);
  const speaking = speakText(engine, 'Sample', 'en');
  jest.advanceTimersByTime(11_000);
  await expect(speaking).rejects.toThrow('Engine start exceeded');
  expect(engine.speak).not.toHaveBeenCalled();
});
