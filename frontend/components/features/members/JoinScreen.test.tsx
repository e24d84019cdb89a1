import { screen } from '@testing-library/react-native';

import { buildLearner, NOW } from '@/test/factories';
import { ErrorResponse } from '@/test/FakeServer';
import { advanceTime, enterText, pressButton, renderApp } from '@/test/renderApp';

import { formatInvitation } from './memberTexts';

async function submitCode(text, response = buildLearner()) {
  const app = await renderApp('/join', { handlers: { 'POST /invites/join': response } });
  await enterText('Invite code', text);
  await pressButton('Join');
  await advanceTime();
  return app;
}

describe('JoinScreen', () => {
  it('opens the joined learner', async () => {
    const { getPathname } = await submitCode('acd 346');

    expect(getPathname()).toBe('/learner/learner-1/today');
  });

  it.each(['Bean', 'MARTHA'])('finds the code in a pasted invitation for %s', async (nickname) => {
    const invitation = formatInvitation({ code: 'ACD346', expires_at: NOW, expires_in_seconds: 172_800 }, nickname);

    const { server } = await submitCode(invitation);

    expect(server.getRequests('POST /invites/join')).toMatchObject([{ body: { code: 'ACD346' } }]);
  });

  it('shows "Code expired" for a 410', async () => {
    await submitCode('ACD346', new ErrorResponse(410, 'code_expired'));

    expect(screen.getByText('Code expired')).toBeVisible();
  });

  it('shows the rate limit’s message', async () => {
    await submitCode('ACD346', new ErrorResponse(429, 'rate_limited', { message: 'Try again in 15 minutes.' }));

    expect(screen.getByText('Try again in 15 minutes.')).toBeVisible();
  });
});
