import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { configureAudioSession, playCue } from './feedback';

it('keeps speech audible with the iOS silent switch on', async () => {
  await configureAudioSession();

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
});

it('reuses one player per cue, which leaves the audio session active', async () => {
  await playCue('done');
  await playCue('done');

  expect(jest.mocked(createAudioPlayer).mock.calls).toEqual([[expect.anything(), { keepAudioSessionActive: true }]]);
});
