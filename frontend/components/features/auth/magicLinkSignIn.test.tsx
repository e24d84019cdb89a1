import { screen } from '@testing-library/react-native';

import { buildSession } from '@/test/factories';
import { ErrorResponse } from '@/test/FakeServer';
import { enterText, pressButton, renderApp, submitNewPassword } from '@/test/renderApp';

const REQUEST_ROUTE = 'POST /auth/magic-link';
const REDEEM_ROUTE = 'POST /auth/magic-link/redeem';
const PASSWORD_ROUTE = 'POST /account/password';
const RESET_LINK = '/magic-link?token=link-token&next=new-password';
const codeExpired = new ErrorResponse(410, 'code_expired');

function renderSignedOut(url, handlers = {}, isReachable = true) {
  const session = buildSession();
  const defaults = { [REQUEST_ROUTE]: null, [REDEEM_ROUTE]: session, [PASSWORD_ROUTE]: session.account };
  return renderApp(url, { session: 'signedOut', isReachable, handlers: { ...defaults, ...handlers } });
}

async function submitCode(code = '123456') {
  await pressButton('Send link');
  await enterText('6-digit code', code);
  await pressButton('Continue');
}

describe('EmailSignInScreen', () => {
  const url = '/email-sign-in?email=sam@example.test';

  it('redeems a code typed with a space', async () => {
    const { server } = await renderSignedOut(url);

    await submitCode('123 456');

    expect(server.getRequests(REDEEM_ROUTE)[0].body).toEqual({ email: 'sam@example.test', code: '123456' });
  });

  it('explains an expired code', async () => {
    await renderSignedOut(url, { [REDEEM_ROUTE]: codeExpired });

    await submitCode();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Code expired/);
  });

  it('sends a new email on request', async () => {
    const { server } = await renderSignedOut(url);
    await pressButton('Send link');

    await pressButton('Send a new email');

    expect(server.getRequests(REQUEST_ROUTE)).toHaveLength(2);
    expect(screen.getByText('We sent a new email to sam@example.test')).toBeOnTheScreen();
  });

  it('keeps the address when the email cannot be sent', async () => {
    await renderSignedOut(url, { [REQUEST_ROUTE]: new ErrorResponse(429, 'rate_limited', { message: 'Try later.' }) });

    await pressButton('Send link');

    expect(screen.getByText('Try later.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.test');
  });
});

describe('MagicLinkScreen', () => {
  it('signs in with one request', async () => {
    const { server, getPathname } = await renderSignedOut('/magic-link?token=link-token');

    expect(server.getRequests(REDEEM_ROUTE).map(({ body }) => body)).toEqual([{ token: 'link-token' }]);
    expect(getPathname()).toBe('/learners');
  });

  it.each([
    ['/magic-link?token=link-token', codeExpired, '/email-sign-in'],
    ['/magic-link', new ErrorResponse(400, 'validation_error'), '/email-sign-in'],
    [RESET_LINK, codeExpired, '/forgot-password'],
  ])('offers a new link when %s is refused', async (url, response, expectedPath) => {
    const { getPathname } = await renderSignedOut(url, { [REDEEM_ROUTE]: response });

    await pressButton('Get a new link');

    expect(getPathname()).toBe(expectedPath);
  });

  it('retries after a network error', async () => {
    const { server, getPathname } = await renderSignedOut('/magic-link?token=link-token', {}, false);
    server.isReachable = true;

    await pressButton('Try again');

    expect(getPathname()).toBe('/learners');
  });

  it('does not redeem a link in Learner mode', async () => {
    const { server } = await renderApp('/magic-link?token=link-token', { session: 'learnerMode' });

    expect(server.getRequests(REDEEM_ROUTE)).toEqual([]);
  });
});

describe('PasswordResetStep', () => {
  it('sets the password with the redeemed token, then signs in', async () => {
    const { server, getPathname } = await renderSignedOut('/forgot-password?email=sam@example.test');
    await submitCode();

    await submitNewPassword();

    expect(server.getRequests(PASSWORD_ROUTE)).toMatchObject([
      { token: 'account-token', body: { new_password: 'a long password' } },
    ]);
    expect(getPathname()).toBe('/learners');
  });

  it('can be skipped', async () => {
    const { getPathname } = await renderSignedOut(RESET_LINK);

    await pressButton('Not now');

    expect(getPathname()).toBe('/learners');
  });

  it('continues to the access review for an unverified address', async () => {
    await renderSignedOut(RESET_LINK, { [REDEEM_ROUTE]: buildSession({ requires_security_review: true }) });

    await submitNewPassword();

    expect(screen.getByRole('heading', { name: 'Who has access' })).toBeOnTheScreen();
  });

  it('explains that the reset window has ended', async () => {
    const fields = { current_password: ['Enter your current password.'] };
    await renderSignedOut(RESET_LINK, { [PASSWORD_ROUTE]: new ErrorResponse(400, 'validation_error', { fields }) });

    await submitNewPassword();

    expect(screen.getByText(/ask for a new email/)).toBeOnTheScreen();
  });
});
