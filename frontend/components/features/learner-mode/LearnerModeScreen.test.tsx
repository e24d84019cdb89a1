import { act, screen, within } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';

import { emitAppStateChange } from '@/test/appEvents';
import { stopTestStore } from '@/test/createTestStore';
import { buildCards, buildEntry, buildSnapshot, LEARNER_ID } from '@/test/factories';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { ErrorResponse } from '@/test/FakeServer';
import { FakeWebSocket } from '@/test/FakeWebSocket';
import { advanceTime, pressButton } from '@/test/renderApp';
import { renderLearnerMode } from '@/test/renderLearnerMode';

const oneCardSnapshot = buildSnapshot({ cards: buildCards(['Wash your face']) });
const oneCardEntry = buildEntry({ start_time: '07:00', snapshot: oneCardSnapshot });
const laterEntry = buildEntry({ id: 'entry-2', title: 'School', start_time: '07:14' });

function expectHeading(name: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

function getStripLabels(stripLabel: string) {
  return within(screen.getByLabelText(stripLabel))
    .getAllByRole('img')
    .map((tile) => tile.props['aria-label']);
}

describe('Done', () => {
  it('marks the card done in the strip and makes the next one current', async () => {
    await renderLearnerMode();

    await pressButton('Done');

    expect(getStripLabels('Steps')).toEqual(['Turn on the water, done', 'Wash your face, now', 'Dry your face, later']);
  });

  it.each([
    [500, 'Wash your face'],
    [700, 'Dry your face'],
  ])('after a second press %i ms later shows "%s"', async (delayMs, expectedText) => {
    await renderLearnerMode();

    await pressButton('Done');
    await advanceTime(delayMs);
    await pressButton('Done');

    expectHeading(expectedText);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with sound and vibration set to %s gives %i of each', async (isEnabled, expectedCount) => {
    await renderLearnerMode({ settings: { sound_enabled: isEnabled, haptics_enabled: isEnabled } });

    await pressButton('Done');

    expect(impactAsync).toHaveBeenCalledTimes(expectedCount);
    expect(createAudioPlayer().play).toHaveBeenCalledTimes(expectedCount);
  });

  it('uploads the final check at once when the app enters the background', async () => {
    const { server } = await renderLearnerMode({ entries: [oneCardEntry] });
    await pressButton('Done');

    await emitAppStateChange('background');

    expect(server.getRequests('POST /completions')).toHaveLength(1);
  });

  it('keeps working after a 401', async () => {
    await renderLearnerMode({ handlers: { 'POST /completions': new ErrorResponse(401, 'not_authenticated') } });

    await pressButton('Done');
    await advanceTime(700);
    await pressButton('Done');

    expectHeading('Dry your face');
  });

  it('is remembered across an offline restart', async () => {
    const { store, server, adapters, unmount } = await renderLearnerMode();
    server.isReachable = false;
    await pressButton('Done');
    unmount();
    stopTestStore(store);

    await renderLearnerMode({ session: 'stored', adapters, isReachable: false });

    expectHeading('Wash your face');
  });
});

describe('Undo', () => {
  it('returns to the card', async () => {
    await renderLearnerMode();
    await pressButton('Done');

    await pressButton('Undo');

    expectHeading('Turn on the water');
  });

  it('returns from the reward screen', async () => {
    await renderLearnerMode({ entries: [oneCardEntry] });
    await pressButton('Done');

    await pressButton('Undo');

    expectHeading('Wash your face');
  });

  it('is hidden after 5 seconds', async () => {
    await renderLearnerMode();
    await pressButton('Done');

    await advanceTime(4900);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('speech', () => {
  it('reads each card as it appears, at the learner’s speed', async () => {
    const { adapters } = await renderLearnerMode({ settings: { tts_rate: 0.75 } });

    await pressButton('Done');

    expect(adapters.speech.speakText.mock.calls).toEqual([
      ['Turn on the water', 0.75],
      ['Wash your face', 0.75],
    ]);
  });

  it('stops when the card is done', async () => {
    const { adapters } = await renderLearnerMode();

    await pressButton('Done');

    expect(adapters.speech.stopSpeaking).toHaveBeenCalledTimes(1);
  });

  it('replays once for a burst of taps', async () => {
    const { adapters } = await renderLearnerMode();
    adapters.speech.speakText.mockClear();

    await pressButton(/Hear again/);
    await pressButton(/Hear again/);
    await pressButton(/Hear again/);

    expect(adapters.speech.speakText.mock.calls).toEqual([['Turn on the water', 1]]);
  });

  it('is silent with read-aloud off', async () => {
    const { adapters } = await renderLearnerMode({ settings: { tts_enabled: false } });

    expect(adapters.speech.speakText).not.toHaveBeenCalled();
  });

  it('reports a linked phone without a voice', async () => {
    const adapters = createFakeAdapters();
    adapters.speech.hasVoice.mockResolvedValue(false);

    const { server } = await renderLearnerMode({ session: 'linkedPhone', adapters });

    expect(server.getRequests('PUT /device/status').at(-1).body).toEqual({ has_voice: false });
  });

  it('announces each new card to the screen reader', async () => {
    await renderLearnerMode();

    await pressButton('Done');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Wash your face. Step 2 of 3');
  });

  it('announces nothing while a card is being read aloud', async () => {
    const adapters = createFakeAdapters();
    adapters.speech.speakText.mockReturnValue(new Promise(() => undefined));

    await renderLearnerMode({ adapters });

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Turn on the water. Step 1 of 3');
  });
});

describe('the reward', () => {
  it('is pinned beside the strip', async () => {
    await renderLearnerMode();

    expect(screen.getByRole('img', { name: 'Reward Play ball outside' })).toBeOnTheScreen();
  });

  it('is not dismissed by the second tap of a double tap', async () => {
    await renderLearnerMode({ entries: [oneCardEntry] });

    await pressButton('Done');
    await pressButton('Next');

    expectHeading('All done!');
  });

  it('shows the day’s order', async () => {
    await renderLearnerMode({ entries: [laterEntry, oneCardEntry] });

    await pressButton('Done');

    expect(getStripLabels('Today’s routines')).toEqual(['Good morning, done', 'School, now']);
  });

  it('appears again at the end of the day', async () => {
    await renderLearnerMode({ entries: [oneCardEntry] });
    await pressButton('Done');
    await advanceTime(700);

    await pressButton('Next');

    expectHeading('All done for today');
    expect(screen.getByText('Play ball outside')).toBeOnTheScreen();
  });
});

describe('a routine that is not due', () => {
  it('starts with Start now', async () => {
    await renderLearnerMode({ entries: [laterEntry] });

    await pressButton('Start now');

    expectHeading('Turn on the water');
  });

  it('starts by itself at its time', async () => {
    await renderLearnerMode({ entries: [laterEntry] });
    expect(screen.getByText('7:14 AM')).toBeOnTheScreen();

    await advanceTime(120_000);

    expectHeading('Turn on the water');
  });

  it('keeps the screen awake only once it starts', async () => {
    await renderLearnerMode({ entries: [laterEntry] });
    expect(useKeepAwake).not.toHaveBeenCalled();

    await pressButton('Start now');

    expect(useKeepAwake).toHaveBeenCalled();
  });
});

it('says when there are no tasks', async () => {
  await renderLearnerMode({ entries: [] });

  expectHeading('No tasks today');
});

it('offers Welcome on an unlinked phone', async () => {
  const { server, getPathname } = await renderLearnerMode({ session: 'linkedPhone' });
  server.setHandler('GET /sync', new ErrorResponse(403, 'access_revoked'));
  act(() => FakeWebSocket.getLatest().receiveFrame({ type: 'access_revoked', learner_id: LEARNER_ID }));

  await pressButton('Go to Welcome');

  expect(getPathname()).toBe('/welcome');
});

it('asks to be linked again after secure storage loses the device token', async () => {
  const { store, unmount } = await renderLearnerMode({ session: 'linkedPhone' });
  unmount();
  stopTestStore(store);

  await renderLearnerMode({ session: 'stored', adapters: createFakeAdapters() });

  expectHeading('This phone is no longer linked');
});

it('keeps the lock through a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.mocked(useKeepAwake).mockImplementation(() => {
    throw new Error('render failure');
  });
  await renderLearnerMode();
  jest.mocked(useKeepAwake).mockReset();
  consoleError.mockRestore();

  await pressButton('Open again');

  expectHeading('Turn on the water');
});
