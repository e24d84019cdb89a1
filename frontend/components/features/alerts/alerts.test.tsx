import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectAreAlertsOn } from '@/store/selectors';
import { learnerModeUnlocked } from '@/store/slices/sessionSlice';
import { enableAlerts } from '@/store/thunks/notifications';
import { emitAppStateChange, emitLearnerEvent } from '@/test/appEvents';
import { buildLearner, buildLinkedDevice, buildMember, NOW } from '@/test/factories';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { advanceTime, pressButton, renderApp } from '@/test/renderApp';

const ACKNOWLEDGE_ROUTE = 'POST /notifications/acknowledge';
const TODAY_PATH = '/learner/learner-1/today';
const SETTINGS_PATH = '/learner/learner-1/settings';
const LINKED_HANDLERS = { 'GET /learners/learner-1': buildLearner({ device: buildLinkedDevice() }) };

function renderWithPermission(url, permission, options = {}) {
  const adapters = createFakeAdapters();
  adapters.notifications.getPermission.mockResolvedValue(permission);
  return renderApp(url, { adapters, ...options });
}

async function renderWithAlertsOn(options = {}) {
  const app = await renderWithPermission('/', 'granted', options);
  app.server.setHandler(ACKNOWLEDGE_ROUTE, null);
  await act(() => app.store.dispatch(enableAlerts()));
  return app;
}

/** `titles` are newest first, and serve as the IDs. */
async function publishNotifications(server, titles) {
  const notifications = titles.map((title) => ({
    id: title,
    title,
    body: 'Every card is done.',
    learner_id: 'learner-1',
    created_at: NOW,
  }));
  server.setHandler('GET /notifications', notifications);
  await emitLearnerEvent('reward:earned');
}

function getShownTitles(adapters) {
  return adapters.notifications.showNotification.mock.calls.map(([{ title }]) => title);
}

async function tapAlert(adapters, learnerId) {
  const [listener] = adapters.notifications.addTapListener.mock.lastCall;
  act(() => listener(learnerId));
  await advanceTime();
}

describe('AlertDelivery', () => {
  it('raises one alert for each notification, oldest first', async () => {
    const { server, adapters } = await renderWithAlertsOn();

    await publishNotifications(server, ['Bedtime', 'Morning']);

    expect(getShownTitles(adapters)).toEqual(['Morning', 'Bedtime']);
  });

  it('acknowledges the notifications that it raised', async () => {
    const { server } = await renderWithAlertsOn();

    await publishNotifications(server, ['Morning']);

    expect(server.getRequests(ACKNOWLEDGE_ROUTE)).toMatchObject([{ body: { ids: ['Morning'] } }]);
  });

  it('does not repeat a notification that the server lists again', async () => {
    const { server, adapters } = await renderWithAlertsOn();
    await publishNotifications(server, ['Morning']);

    await publishNotifications(server, ['Bedtime', 'Morning']);

    expect(getShownTitles(adapters)).toEqual(['Morning', 'Bedtime']);
  });

  it('neither raises nor acknowledges after the permission is revoked', async () => {
    const { server, adapters } = await renderWithAlertsOn();
    adapters.notifications.getPermission.mockResolvedValue('denied');

    await publishNotifications(server, ['Morning']);

    expect(getShownTitles(adapters)).toEqual([]);
    expect(server.getRequests(ACKNOWLEDGE_ROUTE)).toEqual([]);
  });

  it('skips the notifications that arrived before alerts were turned on', async () => {
    const { store, server, adapters } = await renderWithPermission('/', 'granted');
    await publishNotifications(server, ['Morning']);
    await act(() => store.dispatch(enableAlerts()));

    await publishNotifications(server, ['Bedtime', 'Morning']);

    expect(getShownTitles(adapters)).toEqual(['Bedtime']);
  });

  it('defers an alert until Learner mode is unlocked', async () => {
    const { store, server, adapters } = await renderWithAlertsOn({ session: 'learnerMode' });
    await publishNotifications(server, ['Morning']);
    expect(getShownTitles(adapters)).toEqual([]);

    act(() => void store.dispatch(learnerModeUnlocked()));
    await advanceTime();
    await advanceTime();

    expect(getShownTitles(adapters)).toEqual(['Morning']);
  });

  it('requests no notifications on an unlocked linked phone', async () => {
    const { store, server } = await renderWithAlertsOn({ session: 'linkedPhone' });
    act(() => void store.dispatch(learnerModeUnlocked()));

    await publishNotifications(server, ['Morning']);

    expect(server.getRequests('GET /notifications')).toEqual([]);
  });

  it('registers the push token when alerts are turned on', async () => {
    const { store, server, adapters } = await renderApp('/', { handlers: { 'POST /push-tokens': null } });
    adapters.notifications.getPushToken.mockResolvedValue({ token: 'push-token', platform: 'ios' });

    await act(() => store.dispatch(enableAlerts()));
    await advanceTime();

    expect(server.getRequests('POST /push-tokens')).toMatchObject([{ body: { token: 'push-token', platform: 'ios' } }]);
  });
});

describe('AlertTapHandler', () => {
  it('opens Progress for the alert’s learner while another learner is open', async () => {
    const { adapters, getPathname } = await renderApp(TODAY_PATH, {
      handlers: { 'GET /learners/learner-2': buildLearner({ id: 'learner-2', nickname: 'Pip' }) },
    });

    await tapAlert(adapters, 'learner-2');

    expect(await screen.findByRole('button', { name: 'Pip, switch learner' })).toBeVisible();
    expect(getPathname()).toBe('/learner/learner-2/progress');
  });

  it('keeps the lock in Learner mode', async () => {
    const { adapters, getPathname } = await renderApp('/', { session: 'learnerMode' });

    await tapAlert(adapters, 'learner-1');

    expect(getPathname()).toBe('/learner-mode');
  });
});

describe('AlertsOffer', () => {
  it.each([
    ['a linked phone', 1, LINKED_HANDLERS],
    ['a second member', 1, { 'GET /learners/learner-1/members': [buildMember(), buildMember({ role: 'co' })] }],
    ['one member and no linked phone', 0, { 'GET /learners/learner-1/members': [buildMember()] }],
  ])('with %s appears %i times', async (_description, expectedCount, handlers) => {
    await renderApp(TODAY_PATH, { handlers });
    await advanceTime();

    expect(screen.queryAllByRole('button', { name: 'Turn on alerts' })).toHaveLength(expectedCount);
  });

  it.each([
    ['Turn on alerts', 1],
    ['Not now', 0],
  ])('closes after "%s" with %i permission requests', async (answer, expectedCount) => {
    const { adapters } = await renderApp(TODAY_PATH, { handlers: LINKED_HANDLERS });

    await pressButton(answer);

    expect(screen.queryByText('Know when Bean is done')).toBeNull();
    expect(adapters.notifications.requestPermission).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('AlertsRow', () => {
  it('turns alerts on', async () => {
    const { store } = await renderApp(SETTINGS_PATH);

    fireEvent(screen.getByLabelText('Alerts'), 'valueChange', true);
    await advanceTime();

    expect(selectAreAlertsOn(store.getState())).toBe(true);
  });

  it('opens the system settings after a denial', async () => {
    const { adapters } = await renderWithPermission(SETTINGS_PATH, 'denied');

    await pressButton(/^Alerts are off/);

    expect(adapters.dialogs.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('is on after the permission is granted in the system settings', async () => {
    const { store, adapters } = await renderWithPermission(SETTINGS_PATH, 'denied');
    await pressButton(/^Alerts are off/);
    adapters.notifications.getPermission.mockResolvedValue('granted');

    await emitAppStateChange('active');

    expect(selectAreAlertsOn(store.getState())).toBe(true);
  });
});
