import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import { createNativeSpeech } from './nativeSpeech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn((_text, { onDone }) => onDone()),
  stop: jest.fn(async () => undefined),
}));

const GERMAN_VOICE = { identifier: 'de-local', language: 'de-DE' };
const NETWORK_VOICE = { identifier: 'en-us-network', language: 'en-US' };
const BRITISH_VOICE = { identifier: 'en-gb-local', language: 'en-GB' };
const AMERICAN_VOICE = { identifier: 'en-us-local', language: 'en-US' };

function createSpeech(voices) {
  jest.mocked(ExpoSpeech.getAvailableVoicesAsync).mockResolvedValue(voices);
  return createNativeSpeech();
}

it('speaks with the offline English voice of the phone’s region', async () => {
  await createSpeech([GERMAN_VOICE, NETWORK_VOICE, BRITISH_VOICE, AMERICAN_VOICE]).speakText('Sit down', 0.8);

  const [[text, { language, voice, rate }]] = jest.mocked(ExpoSpeech.speak).mock.calls;
  expect({ text, language, voice, rate }).toEqual({
    text: 'Sit down',
    language: 'en-US',
    voice: Platform.select({ android: 'en-us-local' }),
    rate: 0.8,
  });
});

it('is silent without an English voice', async () => {
  await createSpeech([GERMAN_VOICE]).speakText('Sit down', 1);

  expect(ExpoSpeech.speak).not.toHaveBeenCalled();
});

it('reports no voice when the engine never lists its voices', async () => {
  const hasVoice = createSpeech(new Promise(() => undefined)).hasVoice();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await hasVoice).toBe(false);
});

it('speaks only the last of two overlapping requests', async () => {
  const speech = createSpeech([AMERICAN_VOICE]);

  await Promise.all([speech.speakText('First', 1), speech.speakText('Second', 1)]);

  expect(jest.mocked(ExpoSpeech.speak).mock.calls.map(([text]) => text)).toEqual(['Second']);
});

it('drops a request that is stopped while the voices load', async () => {
  const speech = createSpeech([AMERICAN_VOICE]);

  const utterance = speech.speakText('Sit down', 1);
  speech.stopSpeaking();
  await utterance;

  expect(ExpoSpeech.speak).not.toHaveBeenCalled();
});
