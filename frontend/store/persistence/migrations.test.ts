import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { PIN } from '@/test/factories';
import { createFakeAdapters } from '@/test/fakeAdapters';
import storageVersion1 from '@/test/fixtures/storage-v1.json';
import { advanceTime, pressButton, renderApp } from '@/test/renderApp';
import { enterDigits, holdLock } from '@/test/renderLearnerMode';
import { EDITOR_PATH, getCardLabels } from '@/test/renderRoutineEditor';

// A fixture is the storage of a locked phone as one STORAGE_VERSION wrote it. Never edit one; add one for each version.
describe.each([[1, storageVersion1]])('storage of version %i', (_version, { asyncStorage, secureStorage }) => {
  async function renderStoredApp({ isReachable = false } = {}) {
    const adapters = createFakeAdapters();
    await AsyncStorage.multiSet(Object.entries(asyncStorage));
    for (const [key, value] of Object.entries(secureStorage)) await adapters.secureStorage.setItem(key, value);
    return renderApp('/', { session: 'stored', adapters, isReachable });
  }

  async function renderUnlockedApp() {
    await renderStoredApp();
    await holdLock();
    await enterDigits(PIN);
  }

  it('opens locked, on the card after the synced and the queued check', async () => {
    await renderStoredApp();

    expect(screen.getByRole('heading', { name: 'Dry your face' })).toBeOnTheScreen();
  });

  it('keeps the learner’s speech rate', async () => {
    const { adapters } = await renderStoredApp();

    expect(adapters.speech.speakText).toHaveBeenCalledWith('Dry your face', 0.8);
  });

  it('uploads the queued check with the stored token', async () => {
    const { server } = await renderStoredApp({ isReachable: true });

    const expectedCompletion = {
      id: 'ec278955-0a94-438e-b803-867b8c80b463',
      scheduled_id: 'entry-1',
      card_id: 'card-2',
      checked_at: '2027-01-12T07:12:05.350Z',
      undone: false,
    };
    expect(server.getRequests('POST /completions')).toMatchObject([
      { token: 'account-token', body: { completions: [expectedCompletion] } },
    ]);
  });

  it('unlocks offline with the stored PIN', async () => {
    await renderUnlockedApp();

    expect(await screen.findByRole('button', { name: 'Good morning, 2 of 3 done, 7:00 AM' })).toBeOnTheScreen();
  });

  it('restores the draft of a new routine', async () => {
    await renderUnlockedApp();

    await pressButton('New routine');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bath time');
    expect(screen.getByLabelText('What needs doing?')).toHaveDisplayValue('Wash hair, then "dry" 🧼');
  });

  it('restores the unsaved edits to a routine', async () => {
    await renderUnlockedApp();

    act(() => router.navigate(EDITOR_PATH));
    await advanceTime();

    expect(getCardLabels()).toEqual(['Run the tap', 'Wash your face', 'Dry your face']);
  });
});
