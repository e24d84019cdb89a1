import { getLocales } from 'expo-localization';
import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from './types';

const DEFAULT_LANGUAGE_TAG = 'en-US';
// Android never answers when its speech engine fails to start.
const VOICE_LIST_TIMEOUT_MS = 8000;

async function findEnglishVoice(): Promise<ExpoSpeech.Voice | undefined> {
  const voices = await Promise.race([
    ExpoSpeech.getAvailableVoicesAsync().catch(() => []),
    new Promise<[]>((resolve) => setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS)),
  ]);
  // Android's "-network" voices send the text to a server and are silent offline.
  const englishVoices = voices.filter(
    ({ language, identifier }) => /^en\b/.test(language) && !identifier.endsWith('-network'),
  );
  return (
    englishVoices.find(({ language }) => language === getLocales()[0].languageTag) ??
    englishVoices.find(({ language }) => language === DEFAULT_LANGUAGE_TAG) ??
    englishVoices[0]
  );
}

// Given only a language, Android substitutes its default language, while iOS picks the user's preferred voice.
function getVoiceOptions({ identifier, language }: ExpoSpeech.Voice): ExpoSpeech.SpeechOptions {
  return Platform.OS === 'android' ? { language, voice: identifier } : { language };
}

export function createNativeSpeech(): Speech {
  let cachedVoice: ExpoSpeech.Voice | undefined;
  let latestRequestId = 0;

  async function getVoice(): Promise<ExpoSpeech.Voice | undefined> {
    cachedVoice ??= await findEnglishVoice();
    return cachedVoice;
  }

  return {
    hasVoice: async () => (await getVoice()) !== undefined,

    async speakText(text, rate) {
      const requestId = ++latestRequestId;
      // speak() queues utterances; stop() clears the previous card's.
      const [voice] = await Promise.all([getVoice(), ExpoSpeech.stop()]);
      if (!voice || requestId !== latestRequestId) return;
      await new Promise<void>((resolve) => {
        const onEnd = (): void => resolve();
        ExpoSpeech.speak(text, { ...getVoiceOptions(voice), rate, onDone: onEnd, onStopped: onEnd, onError: onEnd });
      });
    },

    stopSpeaking() {
      latestRequestId += 1;
      void ExpoSpeech.stop();
    },
  };
}
