import { screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildLearner,
  buildLearnerSummary,
  buildLinkedDevice,
  buildMember,
  buildSession,
} from '@/test/factories';
import { pressButton, renderApp, submitNewPassword } from '@/test/renderApp';

function renderReview(learner = buildLearner({ device: buildLinkedDevice() })) {
  const session = buildSession({ requires_security_review: true, account: buildAccount({ has_password: false }) });
  return renderApp('/magic-link?token=link-token', {
    session: 'signedOut',
    handlers: {
      'POST /auth/magic-link/redeem': session,
      'POST /account/password': buildAccount(),
      'GET /learners': [buildLearnerSummary()],
      'GET /learners/learner-1': learner,
      'GET /learners/learner-1/members': [
        buildMember({ user_id: 'account-1' }),
        buildMember({ user_id: 'account-2', display_name: 'Stranger' }),
      ],
    },
  });
}

describe('SecurityReviewScreen', () => {
  it('asks for a password before it lists members', async () => {
    await renderReview();

    expect(screen.getByRole('heading', { name: 'New password' })).toBeOnTheScreen();
    expect(screen.queryByText('Stranger')).toBeNull();
  });

  it.each([
    ['Remove Stranger', 'DELETE /learners/learner-1/members/account-2'],
    ['Unlink phone', 'DELETE /learners/learner-1/device'],
  ])('revokes access with "%s"', async (label, expectedRoute) => {
    const { server } = await renderReview();
    await submitNewPassword();

    await pressButton(label);

    expect(server.getRequests(expectedRoute)).toHaveLength(1);
  });

  it('offers no removal to a co-caregiver', async () => {
    await renderReview(buildLearner({ role: 'co' }));

    await submitNewPassword();

    expect(await screen.findByText('Stranger')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove Stranger' })).toBeNull();
  });

  it('opens the learner list once confirmed', async () => {
    const { getPathname } = await renderReview();
    await submitNewPassword();

    await pressButton('Looks right');

    expect(getPathname()).toBe('/learners');
  });
});
