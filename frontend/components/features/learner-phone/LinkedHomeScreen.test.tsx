import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { learnerModeUnlocked } from '@/store/slices/sessionSlice';
import { checkCard } from '@/store/thunks/completions';
import { emitAppStateChange, emitLearnerEvent } from '@/test/appEvents';
import { buildEntry, buildLearner, buildLinkedDevice, buildMember, buildSession, buildSync } from '@/test/factories';
import { delayResponse, ErrorResponse } from '@/test/FakeServer';
import { advanceTime, enterText, pressButton, renderApp } from '@/test/renderApp';

const MINUTE_MS = 60_000;
const MEMBERS_ROUTE = 'GET /learners/learner-1/members';
const UNLINK_ROUTE = 'DELETE /learners/learner-1/device';
const CARD_CHECK = { entryId: 'entry-1', cardId: 'card-1', isFinalCard: false };

async function renderLinkedHome(handlers = {}) {
  const entries = [buildEntry(), buildEntry({ id: 'entry-2', title: 'Swimming', date: '2027-01-13' })];
  const app = await renderApp('/', {
    session: 'linkedPhone',
    handlers: {
      'GET /sync': buildSync({ entries }),
      'GET /learners/learner-1': buildLearner({ device: buildLinkedDevice() }),
      'POST /auth/login': buildSession(),
      [MEMBERS_ROUTE]: [buildMember()],
      [UNLINK_ROUTE]: null,
      ...handlers,
    },
  });
  act(() => void app.store.dispatch(learnerModeUnlocked()));
  await advanceTime();
  return app;
}

async function signInToEdit() {
  await pressButton('Sign in to edit');
  await enterText('Email', 'sam@example.test');
  await enterText('Password', 'correct-horse');
  await pressButton('Sign in');
  await advanceTime();
}

describe('LinkedHomeScreen', () => {
  it('lists only today’s routines', async () => {
    await renderLinkedHome();

    expect(screen.getByText('Good morning')).toBeVisible();
    expect(screen.queryByText('Swimming')).toBeNull();
  });

  it('counts an unsent check while offline', async () => {
    const { server, store } = await renderLinkedHome();
    server.isReachable = false;

    act(() => void store.dispatch(checkCard(CARD_CHECK)));
    await advanceTime();

    expect(screen.getByText('1/3')).toBeVisible();
  });

  it('asks for a connection after the last cached day', async () => {
    await renderLinkedHome({ 'GET /sync': buildSync({ window_end: '2027-01-11' }) });

    expect(screen.getByText('Connect to see today')).toBeVisible();
  });

  it('returns to Learner mode when the phone is unlinked', async () => {
    const { server, getPathname } = await renderLinkedHome();
    server.setHandler('GET /sync', new ErrorResponse(403, 'access_revoked'));

    await emitLearnerEvent('access_revoked');

    expect(getPathname()).toBe('/learner-mode');
  });
});

describe('Sign in to edit', () => {
  it('opens Today for a member', async () => {
    const { getPathname } = await renderLinkedHome();

    await signInToEdit();

    expect(getPathname()).toBe('/learner/learner-1/today');
  });

  it('refuses an account that is not a member', async () => {
    const { getPathname } = await renderLinkedHome({ [MEMBERS_ROUTE]: new ErrorResponse(403, 'access_revoked') });

    await signInToEdit();

    expect(screen.getByText(/isn’t one of this learner’s members/)).toBeOnTheScreen();
    expect(getPathname()).toBe('/linked-home');
  });

  it('keeps the account token out of storage', async () => {
    const { adapters } = await renderLinkedHome();

    await signInToEdit();

    expect(await adapters.secureStorage.getItem('pictostep.credentials')).not.toContain('account-token');
  });

  it('revokes a sign-in that completes after Learner mode has started', async () => {
    const { server } = await renderLinkedHome({
      'POST /auth/login': () => delayResponse(buildSession(), 5000),
    });
    await signInToEdit();
    await pressButton('Close');
    await pressButton('Start learner mode');

    await advanceTime(5000);

    expect(server.getRequests('POST /auth/logout')).toMatchObject([{ token: 'account-token' }]);
  });

  it('warns of unsent checks before unlinking this phone', async () => {
    const { store, server, adapters } = await renderLinkedHome({
      'POST /completions': new ErrorResponse(503, 'service_unavailable'),
    });
    act(() => void store.dispatch(checkCard(CARD_CHECK)));
    await signInToEdit();
    act(() => router.navigate('/learner/learner-1/link-phone'));
    adapters.dialogs.requestConfirmation.mockResolvedValueOnce(true).mockResolvedValueOnce(false);

    await pressButton('Unlink phone');

    expect(adapters.dialogs.requestConfirmation).toHaveBeenLastCalledWith(
      expect.objectContaining({ title: '1 check not sent yet' }),
    );
    expect(server.getRequests(UNLINK_ROUTE)).toEqual([]);
  });
});

describe('the idle timeout', () => {
  it.each([
    [5 * MINUTE_MS - 1000, '/linked-home'],
    [5 * MINUTE_MS, '/learner-mode'],
  ])('after %i ms shows %s', async (idleMs, expectedPath) => {
    const { getPathname } = await renderLinkedHome();

    await advanceTime(idleMs);

    expect(getPathname()).toBe(expectedPath);
  });

  it('restarts at a touch inside a sheet', async () => {
    const { getPathname } = await renderLinkedHome();
    await pressButton('Sign in to edit');
    await advanceTime(4 * MINUTE_MS);

    fireEvent(screen.getByRole('heading', { name: 'Sign in to edit' }), 'touchStart');
    await advanceTime(4 * MINUTE_MS);

    expect(getPathname()).toBe('/linked-home');
  });

  it.each([
    ['time in the background', 5 * MINUTE_MS],
    ['the clock being set back', -60 * MINUTE_MS],
  ])('expires after %s', async (_description, clockChangeMs) => {
    const { getPathname } = await renderLinkedHome();

    jest.setSystemTime(Date.now() + clockChangeMs);
    await emitAppStateChange('active');

    expect(getPathname()).toBe('/learner-mode');
  });

  it('revokes a member’s sign-in', async () => {
    const { server, getPathname } = await renderLinkedHome();
    await signInToEdit();

    await advanceTime(5 * MINUTE_MS);

    expect(getPathname()).toBe('/learner-mode');
    expect(server.getRequests('POST /auth/logout')).toMatchObject([{ token: 'account-token' }]);
  });

  it('does not apply to a caregiver’s own phone', async () => {
    const { getPathname } = await renderApp('/learner/learner-1/today');

    await advanceTime(6 * MINUTE_MS);

    expect(getPathname()).toBe('/learner/learner-1/today');
  });
});
