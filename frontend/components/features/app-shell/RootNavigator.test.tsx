import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ErrorResponse } from '@/test/FakeServer';
import { renderApp } from '@/test/renderApp';

describe('RootNavigator', () => {
  it.each([
    ['signedOut', '/welcome'],
    ['caregiver', '/learners'],
    ['learnerMode', '/learner-mode'],
    ['linkedPhone', '/learner-mode'],
  ] as const)('starts a %s session on %s', async (session, expectedPath) => {
    const { getPathname } = await renderApp('/', { session });

    expect(getPathname()).toBe(expectedPath);
  });

  it.each(['/learners', '/learner/learner-1/settings', '/welcome', '/unknown'])(
    'keeps the lock when the app is launched by a link to %s',
    async (url) => {
      const { getPathname } = await renderApp(url, { session: 'learnerMode' });

      expect(getPathname()).toBe('/learner-mode');
    },
  );

  it('has no caregiver route to navigate to in Learner mode', async () => {
    await renderApp('/', { session: 'learnerMode' });

    // The router throws in tests; in production it ignores the action.
    expect(() => act(() => router.navigate('/learner/learner-1/settings'))).toThrow('was not handled by any navigator');
  });

  it('returns a caregiver to Welcome after a 401', async () => {
    const { getPathname } = await renderApp('/learner/learner-1/today', {
      handlers: { 'GET /learners/learner-1': new ErrorResponse(401, 'not_authenticated') },
    });

    expect(getPathname()).toBe('/welcome');
  });
});
