import { screen } from '@testing-library/react-native';

import { buildLearner } from '@/test/factories';
import { ErrorResponse } from '@/test/FakeServer';
import { enterText, pressButton, renderApp } from '@/test/renderApp';

async function submitCode(text, { response = undefined, isReachable = true } = {}) {
  const app = await renderApp('/learner-phone', {
    session: 'signedOut',
    isReachable,
    handlers: { 'POST /links/claim': response ?? { token: 'device-token', learner: buildLearner() } },
  });
  await enterText('Link code', text);
  await pressButton('Link this phone');
  return app;
}

describe('ClaimLinkScreen', () => {
  it('sends the code without case, spaces or hyphens', async () => {
    const { server } = await submitCode(' acde - 3467 ');

    expect(server.getRequests('POST /links/claim')).toMatchObject([{ body: { code: 'ACDE3467' } }]);
  });

  it('opens Learner mode', async () => {
    const { getPathname } = await submitCode('ACDE3467');

    expect(getPathname()).toBe('/learner-mode');
  });

  it('stores the device token in secure storage', async () => {
    const { adapters } = await submitCode('ACDE3467');

    expect(await adapters.secureStorage.getItem('pictostep.credentials')).toContain('device-token');
  });

  it('names the expected length of an incomplete code', async () => {
    const { server } = await submitCode('ACD-346');

    expect(screen.getByText('The code has 8 letters and numbers.')).toBeVisible();
    expect(server.getRequests('POST /links/claim')).toEqual([]);
  });

  it('shows "Code expired" for a 410', async () => {
    await submitCode('ACDE3467', { response: new ErrorResponse(410, 'code_expired') });

    expect(screen.getByText('Code expired')).toBeVisible();
  });

  it('keeps the code after a network error', async () => {
    await submitCode('acde 3467', { isReachable: false });

    expect(screen.getByText(/Can’t reach Pictostep/)).toBeVisible();
    expect(screen.getByLabelText('Link code')).toHaveDisplayValue('acde 3467');
  });
});
