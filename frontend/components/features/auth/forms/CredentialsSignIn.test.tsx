import { screen } from '@testing-library/react-native';

import { UNEXPECTED_ERROR } from '@/services/api/errors';
import { buildSession } from '@/test/factories';
import { enterText, pressButton, renderWithProviders } from '@/test/renderApp';

import { CredentialsSignIn } from './CredentialsSignIn';

async function signInByCode(onSignedIn) {
  await renderWithProviders(<CredentialsSignIn onSignedIn={onSignedIn} />, {
    session: 'linkedPhone',
    handlers: { 'POST /auth/magic-link': null, 'POST /auth/magic-link/redeem': buildSession() },
  });
  await enterText('Email', 'sam@example.test');
  await pressButton('Email me a code instead');
  await pressButton('Send code');
  await enterText('6-digit code', '123456');
  await pressButton('Continue');
}

it('passes on the session of an emailed code', async () => {
  const onSignedIn = jest.fn();

  await signInByCode(onSignedIn);

  expect(onSignedIn).toHaveBeenCalledWith(buildSession());
});

it('shows the error that onSignedIn throws', async () => {
  await signInByCode(jest.fn().mockRejectedValue({ ...UNEXPECTED_ERROR, message: 'Not a member.' }));

  expect(screen.getByText('Not a member.')).toBeOnTheScreen();
});
