import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { checkCard } from '@/store/thunks/completions';
import { buildAccount, buildLearnerSummary, buildSession } from '@/test/factories';
import { ErrorResponse } from '@/test/FakeServer';
import { enterText, pressButton, renderApp, submitNewPassword } from '@/test/renderApp';

const PASSWORD_ROUTE = 'POST /account/password';

function renderAccount(handlers = {}) {
  return renderApp('/account', { handlers: { [PASSWORD_ROUTE]: buildAccount(), ...handlers } });
}

it('saves the display name', async () => {
  const { server } = await renderAccount({ 'PATCH /account': buildAccount() });
  await pressButton('Change name');
  await enterText('Your name', ' Samira ');

  await pressButton('Save');

  expect(server.getRequests('PATCH /account')).toMatchObject([{ body: { display_name: 'Samira' } }]);
});

describe('password', () => {
  it('sends the current and the new password', async () => {
    const { server } = await renderAccount();
    await pressButton('Change password');
    await enterText('Current password', 'the old one');

    await submitNewPassword();

    expect(server.getRequests(PASSWORD_ROUTE)[0].body).toEqual({
      current_password: 'the old one',
      new_password: 'a long password',
    });
    expect(screen.getByText('Your new password is saved.')).toBeOnTheScreen();
  });

  it('asks for no current password when the account has none', async () => {
    await renderAccount({ 'GET /account': buildAccount({ has_password: false }) });

    await pressButton('Set a password');

    expect(screen.queryByLabelText('Current password')).toBeNull();
  });

  it('replaces a forgotten password with the token of an emailed code', async () => {
    const { server } = await renderAccount({
      'POST /auth/magic-link': null,
      'POST /auth/magic-link/redeem': buildSession({ token: 'reset-token' }),
    });
    await pressButton('Change password');
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await enterText('6-digit code', '123456');
    await pressButton('Continue');

    await submitNewPassword();

    expect(server.getRequests(PASSWORD_ROUTE)).toMatchObject([{ token: 'reset-token' }]);
  });
});

describe('signing out', () => {
  it('works without a connection', async () => {
    const { server, getPathname } = await renderAccount();
    server.isReachable = false;

    await pressButton('Sign out');

    expect(getPathname()).toBe('/welcome');
  });

  it('stops when the warning about unsent checks is declined', async () => {
    const { store, server, adapters, getPathname } = await renderAccount();
    server.isReachable = false;
    act(() => void store.dispatch(checkCard({ entryId: 'entry-1', cardId: 'card-1', isFinalCard: false })));
    adapters.dialogs.requestConfirmation.mockResolvedValueOnce(true).mockResolvedValueOnce(false);

    await pressButton('Sign out');

    expect(adapters.dialogs.requestConfirmation).toHaveBeenLastCalledWith(
      expect.objectContaining({ title: '1 check not sent yet' }),
    );
    expect(getPathname()).toBe('/account');
  });
});

describe('deleting the account', () => {
  async function submitDeletion(confirmation, response: unknown = null) {
    const app = await renderAccount({ 'POST /account/delete': response });
    await pressButton('Delete account');
    await enterText('Type DELETE to confirm', confirmation);
    await pressButton('Delete my account');
    return app;
  }

  it('names only the owned learners', async () => {
    await renderAccount({
      'GET /learners': [buildLearnerSummary(), buildLearnerSummary({ id: 'learner-2', nickname: 'Pip', role: 'co' })],
    });

    await pressButton('Delete account');

    expect(screen.getByText('Bean')).toBeOnTheScreen();
    expect(screen.queryByText('Pip')).toBeNull();
  });

  it.each(['', 'delete'])('refuses the confirmation %j', async (confirmation) => {
    const { server } = await submitDeletion(confirmation);

    expect(screen.getByRole('alert')).toHaveTextContent('Type DELETE in capital letters to confirm.');
    expect(server.getRequests('POST /account/delete')).toEqual([]);
  });

  it('removes the account from the phone', async () => {
    const { store } = await submitDeletion('DELETE ');

    expect(store.getState()).toMatchObject({ session: { account: null }, credentials: { token: null } });
  });

  it('stays signed in when the server fails', async () => {
    const { getPathname } = await submitDeletion('DELETE', new ErrorResponse(500, 'server_error'));

    expect(getPathname()).toBe('/account');
  });
});

describe('privacy and help', () => {
  describe.each(['Data and privacy', 'Privacy policy'])('%s', (label) => {
    it.each([
      [/sends your description to an AI/, { contact_email: null, uses_language_model: true }],
      [/sends nothing to an AI/, { contact_email: null, uses_language_model: false }],
      [/may be sent to an AI/, new ErrorResponse(500, 'server_error')],
    ])('says %s according to the server', async (expectedText, serverInfo) => {
      await renderAccount({ 'GET /server-info': serverInfo });

      await pressButton(label);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });
  });

  it('writes to the server’s contact address', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    await renderAccount();
    await pressButton('Contact');

    await pressButton('Write an email');

    expect(openUrl).toHaveBeenCalledWith('mailto:help@example.test');
  });

  it('says whom to ask when the server has no contact address', async () => {
    await renderAccount({ 'GET /server-info': { contact_email: null, uses_language_model: false } });

    await pressButton('Contact');

    expect(screen.getByText(/no contact address/)).toBeOnTheScreen();
  });

  it.each([/Microsoft Corporation/, /Permission is hereby granted/, /SIL Open Font License/])(
    'includes the notice %s in the credits',
    async (expectedText) => {
      await renderAccount();

      await pressButton('Picture credits');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});
