import { screen } from '@testing-library/react-native';

import { buildSession } from '@/test/factories';
import { ErrorResponse } from '@/test/FakeServer';
import { enterText, pressButton, renderApp } from '@/test/renderApp';

function renderExpiredSession() {
  return renderApp('/', { handlers: { 'GET /learners': new ErrorResponse(401, 'not_authenticated') } });
}

describe('WelcomeScreen', () => {
  it.each([
    ['Create account', '/sign-up'],
    ['Sign in', '/sign-in'],
    ['This is the learner phone', '/learner-phone'],
  ])('opens %s at %s', async (label, expectedPath) => {
    const { getPathname } = await renderApp('/', { session: 'signedOut' });

    await pressButton(label);

    expect(getPathname()).toBe(expectedPath);
  });

  it('explains an expired session', async () => {
    await renderExpiredSession();

    expect(screen.getByText('You were signed out')).toBeOnTheScreen();
  });

  it('shows no notice on a fresh install', async () => {
    await renderApp('/', { session: 'signedOut' });

    expect(screen.queryByText('You were signed out')).toBeNull();
  });
});

describe('SignInScreen', () => {
  it('fills in the email of an expired session', async () => {
    await renderExpiredSession();

    await pressButton('Sign in');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.test');
  });

  it('reveals the password on request', async () => {
    await renderApp('/sign-in', { session: 'signedOut' });
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it.each(['Email me a sign-in link', 'Forgot password?'])('passes the typed email to "%s"', async (label) => {
    const { server } = await renderApp('/sign-in', { session: 'signedOut' });
    await enterText('Email', 'sam+school@example.test');

    await pressButton(label);
    await pressButton('Send link');

    expect(server.getRequests('POST /auth/magic-link')[0].body.email).toBe('sam+school@example.test');
  });
});

describe('SignUpScreen', () => {
  async function submitSignUp(response, password = 'a long password') {
    const app = await renderApp('/sign-up', { session: 'signedOut', handlers: { 'POST /auth/signup': response } });
    await enterText('Your name', ' Sam ');
    await enterText('Email', ' Sam@Example.test ');
    await enterText('Password', password);
    await pressButton('Create account');
    return app;
  }

  it('sends the trimmed name and email', async () => {
    const { server } = await submitSignUp(buildSession());

    expect(server.getRequests('POST /auth/signup').map(({ body }) => body)).toEqual([
      { display_name: 'Sam', email: 'sam@example.test', password: 'a long password' },
    ]);
  });

  it('names the minimum length of a short password', async () => {
    await submitSignUp(buildSession(), 'short');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  });

  it('shows a server error beside its field', async () => {
    await submitSignUp(new ErrorResponse(400, 'validation_error', { fields: { email: ['Sign in instead.'] } }));

    expect(screen.getByLabelText('Email')).toHaveProp('accessibilityHint', 'Sign in instead.');
  });
});
