import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAdapters } from '@/hooks/useAdapters';

const MIN_REPLAY_INTERVAL_MS = 1000;
/** Ends the replay guard when the speech engine never reports the end of an utterance. */
const MAX_UTTERANCE_MS = 8000;

interface Utterance {
  /** Distinguishes consecutive cards with the same text. */
  id: string;
  text: string;
  announcement?: string;
  /** Null while read-aloud is off. */
  speechRate: number | null;
}

/** Speaks and announces the text when it appears, stops when it leaves, and returns a function that replays it. */
export function useReadAloud({ id, text, announcement = text, speechRate }: Utterance): () => Promise<void> {
  const { speech } = useAdapters();
  const replayGuard = useRef({ blockedUntil: 0 });
  const speechEnd = useRef(Promise.resolve());

  useEffect(() => {
    if (speechRate === null) return;
    replayGuard.current = { blockedUntil: 0 };
    speechEnd.current = speech.speakText(text, speechRate);
    return () => speech.stopSpeaking();
  }, [speech, id, text, speechRate]);

  // The screen reader has its own voice, which would overlap the utterance.
  useEffect(() => {
    let isCurrent = true;
    void speechEnd.current.then(() => {
      if (isCurrent) AccessibilityInfo.announceForAccessibility(announcement);
    });
    return () => void (isCurrent = false);
  }, [id, announcement]);

  return async function replaySpeech() {
    const guard = replayGuard.current;
    const startedAt = performance.now();
    if (speechRate === null || startedAt < guard.blockedUntil) return;
    guard.blockedUntil = startedAt + MAX_UTTERANCE_MS;
    await speech.speakText(text, speechRate);
    guard.blockedUntil = startedAt + MIN_REPLAY_INTERVAL_MS;
  };
}
