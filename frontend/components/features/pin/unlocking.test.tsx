import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { stopTestStore } from '@/test/createTestStore';
import { buildAccount, buildLearner, buildSession, buildSync, PIN } from '@/test/factories';
import { delayResponse, ErrorResponse } from '@/test/FakeServer';
import { advanceTime, enterText, pressButton, renderApp } from '@/test/renderApp';
import { enterDigits, holdLock, renderLearnerMode } from '@/test/renderLearnerMode';
import { verifyPin } from '@/utils/pin';

const memberHandlers = {
  'POST /auth/login': buildSession({ token: 'fresh-token' }),
  'GET /learners/learner-1/members': [],
  'PATCH /learners/learner-1': buildLearner(),
};

async function triggerLockout() {
  await holdLock();
  await enterDigits('1111'.repeat(5));
}

async function signInOnPad() {
  await pressButton('Forgot the code? Sign in');
  await enterText('Email', 'sam@example.test');
  await enterText('Password', 'correct-horse-battery');
  await pressButton('Sign in');
}

describe('the lock', () => {
  it('ignores a hold shorter than 2 seconds', async () => {
    await renderLearnerMode();

    await holdLock(1900);
    await advanceTime(3000);

    expect(screen.queryByText('Enter the secret code')).toBeNull();
  });

  it.each([
    ['TalkBack', 'accessibilityAction'],
    ['VoiceOver', 'accessibilityTap'],
  ])('opens with a %s double tap', async (_screenReader, eventName) => {
    await renderLearnerMode();

    fireEvent(screen.getByRole('button', { name: 'Caregiver lock' }), eventName);

    expect(screen.getByText('Enter the secret code')).toBeOnTheScreen();
  });

  it('consumes Android’s Back', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderLearnerMode();
    const [, handleBackPress] = addEventListener.mock.calls.at(-1);

    act(() => expect(handleBackPress()).toBe(true));
  });
});

describe('the PIN pad', () => {
  it.each([
    ['learnerMode', '/learner/learner-1/today'],
    ['linkedPhone', '/linked-home'],
  ] as const)('opens offline from a %s session to %s', async (session, expectedPath) => {
    const { server, getPathname } = await renderLearnerMode({ session });
    server.isReachable = false;
    await holdLock();

    await enterDigits(PIN);

    expect(getPathname()).toBe(expectedPath);
  });

  it('returns to the card when nobody uses it', async () => {
    await renderLearnerMode();
    await holdLock();

    await advanceTime(45_000);

    expect(screen.getByRole('heading', { name: 'Turn on the water' })).toBeOnTheScreen();
  });

  it('stays locked out when the clock is set forward', async () => {
    await renderLearnerMode();
    await triggerLockout();

    jest.setSystemTime(Date.now() + 3_600_000);
    await advanceTime(2000);

    expect(screen.getByText('Try again in 58 seconds.')).toBeOnTheScreen();
  });

  it('stays locked out across a restart', async () => {
    const { store, adapters, unmount } = await renderLearnerMode();
    await triggerLockout();
    unmount();
    stopTestStore(store);

    await renderLearnerMode({ session: 'stored', adapters });
    await holdLock();

    expect(screen.getByLabelText('2')).toBeDisabled();
  });
});

describe('a forgotten PIN', () => {
  it('can be replaced during a lockout', async () => {
    const { server } = await renderLearnerMode({ handlers: memberHandlers });
    await triggerLockout();
    await signInOnPad();

    await enterDigits('97539753');

    const [{ body }] = server.getRequests('PATCH /learners/learner-1');
    expect(await verifyPin('9753', body.pin_hash)).toBe(true);
  });

  it('is not replaced by a non-member', async () => {
    await renderLearnerMode({
      handlers: { ...memberHandlers, 'GET /learners/learner-1/members': new ErrorResponse(403, 'access_revoked') },
    });
    await holdLock();

    await signInOnPad();

    expect(screen.getByText(/isn’t one of this learner’s members/)).toBeOnTheScreen();
  });

  it('discards a sign-in that completes after Close', async () => {
    const respondSlowly = () => delayResponse(memberHandlers['POST /auth/login'], 1000);
    const { getPathname } = await renderLearnerMode({
      session: 'linkedPhone',
      handlers: { ...memberHandlers, 'POST /auth/login': respondSlowly },
    });
    await holdLock();
    await signInOnPad();
    await pressButton('Close');

    await holdLock();
    await enterDigits(PIN);

    expect(getPathname()).toBe('/linked-home');
  });

  it('does not open the signed-in account to another member', async () => {
    const otherSession = buildSession({ token: 'other-token', account: buildAccount({ id: 'account-2' }) });
    const { store } = await renderLearnerMode({ handlers: { ...memberHandlers, 'POST /auth/login': otherSession } });
    await holdLock();
    await signInOnPad();

    await pressButton('Keep the old code');

    expect(store.getState().credentials.token).toBe('other-token');
  });
});

describe('PIN set-up', () => {
  async function startWithoutPin() {
    const learner = buildLearner({ has_pin: false });
    const app = await renderApp('/learner/learner-1/today', {
      handlers: {
        ...memberHandlers,
        'GET /learners/learner-1': learner,
        'GET /sync': buildSync({ learner, pin_hash: null }),
      },
    });
    await pressButton('Start learner mode');
    return app;
  }

  it('precedes the first Learner mode', async () => {
    const { getPathname } = await startWithoutPin();

    await enterDigits('97539753');

    expect(getPathname()).toBe('/learner-mode');
  });

  it('starts again when the two entries differ', async () => {
    await startWithoutPin();

    await enterDigits('97531111');

    expect(screen.getByText('The two codes were different. Start again.')).toBeOnTheScreen();
  });
});
