import { act, fireEvent, screen } from '@testing-library/react-native';

import { learnerModeUnlocked } from '@/store/slices/sessionSlice';
import { signInAsMember } from '@/store/thunks/session';
import { buildLearner, buildLinkedDevice, buildSession, LEARNER_ID } from '@/test/factories';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { ErrorResponse } from '@/test/FakeServer';
import { advanceTime, enterText, pressButton, renderApp } from '@/test/renderApp';

const UPDATE_ROUTE = 'PATCH /learners/learner-1';
const DELETE_ROUTE = 'DELETE /learners/learner-1';

async function renderSettings(overrides = {}) {
  let learner = buildLearner(overrides);
  const app = await renderApp('/learner/learner-1/settings', {
    handlers: {
      'GET /learners/learner-1': () => learner,
      [UPDATE_ROUTE]: ({ body }) => (learner = { ...learner, ...body }),
      [DELETE_ROUTE]: null,
      'GET /time-zones': [
        { name: 'Pacific/Auckland', country: 'New Zealand', region: '' },
        { name: 'Pacific/Unreleased', country: 'Fiji', region: '' },
      ],
    },
  });
  return { ...app, getSavedChanges: () => app.server.getRequests(UPDATE_ROUTE).map(({ body }) => body) };
}

/** toBeChecked does not recognize Android's host switch, whose state is in `on`. */
function isSwitchOn(label) {
  const { on, value } = screen.getByLabelText(label).props;
  return on ?? value;
}

async function setSwitch(label, isOn) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await advanceTime();
}

describe('switches', () => {
  it.each([
    ['Read cards aloud', { tts_enabled: false }],
    ['Sound', { sound_enabled: false }],
    ['Vibration', { haptics_enabled: false }],
  ])('saves "%s"', async (label, expectedChanges) => {
    const { getSavedChanges } = await renderSettings();

    await setSwitch(label, false);

    expect(getSavedChanges()).toEqual([expectedChanges]);
    expect(isSwitchOn(label)).toBe(false);
  });

  it('moves before the server answers', async () => {
    const { server } = await renderSettings();
    server.setHandler(UPDATE_ROUTE, () => new Promise(() => undefined));

    await setSwitch('Sound', false);

    expect(isSwitchOn('Sound')).toBe(false);
  });

  it('holds a second change until the first is answered', async () => {
    const { server, getSavedChanges } = await renderSettings();
    server.setHandler(UPDATE_ROUTE, () => new Promise(() => undefined));

    await setSwitch('Sound', false);
    await setSwitch('Sound', true);

    expect(getSavedChanges()).toEqual([{ sound_enabled: false }]);
  });

  it('rolls back with a message when saving fails', async () => {
    const { server } = await renderSettings();
    server.setHandler(UPDATE_ROUTE, new ErrorResponse(500, 'server_error'));

    await setSwitch('Sound', false);

    expect(isSwitchOn('Sound')).toBe(true);
    expect(screen.getByText('That change wasn’t saved')).toBeOnTheScreen();
  });
});

describe('voice', () => {
  it('changes the speed in exact steps of 0.1', async () => {
    const { getSavedChanges } = await renderSettings();

    await pressButton('Faster');
    await pressButton('Faster');

    expect(getSavedChanges()).toEqual([{ tts_rate: 1.1 }, { tts_rate: 1.2 }]);
  });

  it.each([
    ['Slower', 0.5],
    ['Faster', 1.5],
  ])('disables "%s" at %d', async (name, tts_rate) => {
    await renderSettings({ tts_rate });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('speaks the test at the learner’s speed', async () => {
    const { adapters } = await renderSettings({ tts_rate: 0.7 });

    await pressButton(/^Test the voice/);

    expect(adapters.speech.speakText).toHaveBeenCalledWith('Wash your hands', 0.7);
  });

  it('warns about a linked phone without a voice', async () => {
    await renderSettings({ device: buildLinkedDevice({ has_voice: false }) });

    expect(screen.getByText('The learner phone has no English voice')).toBeOnTheScreen();
  });

  it('warns when this phone has no voice', async () => {
    const adapters = createFakeAdapters();
    adapters.speech.hasVoice.mockResolvedValue(false);

    await renderApp('/learner/learner-1/settings', { adapters });

    expect(screen.getByText('This phone has no English voice')).toBeOnTheScreen();
  });

  it('does not warn while reading aloud is off', async () => {
    await renderSettings({ tts_enabled: false, device: buildLinkedDevice({ has_voice: false }) });

    expect(screen.queryByText(/no English voice/)).toBeNull();
  });
});

describe('profile', () => {
  it('shows a saved nickname', async () => {
    await renderSettings();
    await pressButton('Nickname and picture');
    await enterText('Nickname', 'Pip');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Pip, switch learner' })).toBeOnTheScreen();
  });

  it('keeps an edit when discarding it is declined', async () => {
    const { adapters } = await renderSettings();
    adapters.dialogs.requestConfirmation.mockResolvedValue(false);
    await pressButton('Nickname and picture');
    await enterText('Nickname', 'Pip');

    await pressButton('Close');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Pip');
  });

  it('saves a time zone found by its country', async () => {
    await renderSettings();
    await pressButton('Time zone, UTC');
    await enterText('City or country', 'zealand');

    await pressButton('Auckland, 8:12 PM, New Zealand');

    expect(screen.getByRole('button', { name: 'Time zone, Auckland' })).toBeOnTheScreen();
  });

  it('disables a time zone that the phone does not know', async () => {
    await renderSettings();

    await pressButton('Time zone, UTC');

    expect(await screen.findByRole('button', { name: 'Unreleased, Not available on this phone' })).toBeDisabled();
  });

  it('confirms a changed secret code', async () => {
    await renderSettings();
    await pressButton(/^Change secret code/);

    for (const digit of '13571357') await pressButton(digit);

    expect(screen.getByText('The secret code is saved.')).toBeOnTheScreen();
  });
});

describe('deleting the learner', () => {
  it('clears the learner’s cache and opens the list', async () => {
    const { store, getPathname } = await renderSettings();

    await pressButton('Delete Bean');

    expect(store.getState().schedules.byLearnerId).toEqual({});
    expect(getPathname()).toBe('/learners');
  });

  it('sends nothing without confirmation', async () => {
    const { server, adapters } = await renderSettings();
    adapters.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Delete Bean');

    expect(server.getRequests(DELETE_ROUTE)).toEqual([]);
  });

  it('is not offered to a co-caregiver', async () => {
    await renderSettings({ role: 'co' });

    expect(screen.queryByRole('button', { name: 'Delete Bean' })).toBeNull();
  });
});

it('hides the account and learner deletion on a linked phone', async () => {
  const { store } = await renderApp('/', {
    session: 'linkedPhone',
    handlers: { 'GET /learners/learner-1/members': [] },
  });
  await act(async () => {
    await store.dispatch(signInAsMember(buildSession(), LEARNER_ID));
    store.dispatch(learnerModeUnlocked());
  });

  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Nickname and picture' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Your account|^Delete/ })).toBeNull();
});
