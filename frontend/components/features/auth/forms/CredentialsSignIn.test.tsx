import { render, screen } from '@testing-library/react-native';

import { AppProviders } from '@/components/features/app-shell/AppProviders';
import { UNEXPECTED_ERROR } from '@/services/api/errors';
import { createTestStore } from '@/test/createTestStore';
import { buildSession } from '@/test/factories';
import { enterText, pressButton } from '@/test/renderApp';

import { CredentialsSignIn } from './CredentialsSignIn';

async function signInByCode(onSignedIn) {
  const { store, adapters } = await createTestStore({
    session: 'linkedPhone',
    handlers: { 'POST /auth/magic-link': null, 'POST /auth/magic-link/redeem': buildSession() },
  });
  render(
    <AppProviders store={store} adapters={adapters}>
      <CredentialsSignIn onSignedIn={onSignedIn} />
    </AppProviders>,
  );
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
