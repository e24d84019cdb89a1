import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import doneSound from '@/assets/sounds/done.wav';
import rewardSound from '@/assets/sounds/reward.wav';

const soundByCue = { done: doneSound, reward: rewardSound };
type Cue = keyof typeof soundByCue;

const playerByCue: Partial<Record<Cue, AudioPlayer>> = {};

/** Speech shares the audio session, and the iOS silent switch would mute it. */
export function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}

export async function playCue(cue: Cue): Promise<void> {
  // Without keepAudioSessionActive, the end of a cue deactivates the session and cuts off speech.
  const player = (playerByCue[cue] ??= createAudioPlayer(soundByCue[cue], { keepAudioSessionActive: true }));
  await player.seekTo(0);
  player.play();
}

export function playHaptic(): Promise<void> {
  return impactAsync(ImpactFeedbackStyle.Medium);
}
