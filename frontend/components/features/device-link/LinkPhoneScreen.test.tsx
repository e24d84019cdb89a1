import { screen } from '@testing-library/react-native';

import { emitAppStateChange, emitLearnerEvent } from '@/test/appEvents';
import { buildLearner, buildLinkedDevice, NOW } from '@/test/factories';
import { advanceTime, pressButton, renderApp } from '@/test/renderApp';

const LEARNER_ROUTE = 'GET /learners/learner-1';
const CODE_LABEL = 'Link code: A C D E 3 4 6 7';
// `expires_at` is in the past for the test's clock, as it is on a phone whose clock is wrong.
const ISSUED_CODE = { code: 'ACDE3467', expires_at: '2020-01-01T00:10:00Z', expires_in_seconds: 600 };

function renderLinkPhone(learnerOverrides = {}) {
  return renderApp('/learner/learner-1/link-phone', {
    handlers: {
      [LEARNER_ROUTE]: buildLearner(learnerOverrides),
      'POST /links': ISSUED_CODE,
      'DELETE /learners/learner-1/device': null,
    },
  });
}

describe('LinkPhoneScreen without a linked phone', () => {
  it('requires a PIN before it issues a code', async () => {
    const { server } = await renderLinkPhone({ has_pin: false });

    expect(screen.getByRole('button', { name: 'Set a secret code' })).toBeVisible();
    expect(server.getRequests('POST /links')).toEqual([]);
  });

  it('counts down from expires_in_seconds', async () => {
    await renderLinkPhone();

    await advanceTime(66_000);

    expect(screen.getByText('Expires in 8:55')).toBeVisible();
  });

  it('hides a code that expired while the app was in the background', async () => {
    await renderLinkPhone();

    jest.setSystemTime(Date.now() + 600_000);
    await emitAppStateChange('active');

    expect(screen.getByText('Code expired')).toBeVisible();
    expect(screen.queryByLabelText(CODE_LABEL)).toBeNull();
  });

  it('restarts the countdown with a renewed code', async () => {
    const { server } = await renderLinkPhone();
    await advanceTime(30_000);
    server.setHandler('POST /links', { ...ISSUED_CODE, code: 'XXXX9999' });

    await pressButton('Get a new code');

    expect(screen.getByLabelText('Link code: X X X X 9 9 9 9')).toBeVisible();
    expect(screen.getByText('Expires in 10:00')).toBeVisible();
  });

  it('keeps its code when the learner changes', async () => {
    const { server } = await renderLinkPhone();
    server.setHandler(LEARNER_ROUTE, buildLearner({ nickname: 'Pip' }));

    await emitLearnerEvent();

    expect(server.getRequests('POST /links')).toHaveLength(1);
  });

  it('retries after a network error', async () => {
    const { server } = await renderLinkPhone();
    server.isReachable = false;
    await pressButton('Get a new code');
    server.isReachable = true;

    await pressButton('Try again');

    expect(screen.getByLabelText(CODE_LABEL)).toBeVisible();
  });

  it('changes to Linked when the code is claimed', async () => {
    const { server } = await renderLinkPhone();
    server.setHandler(LEARNER_ROUTE, buildLearner({ device: buildLinkedDevice() }));

    await emitLearnerEvent();

    expect(screen.getByRole('heading', { name: 'Linked' })).toBeVisible();
  });
});

describe('LinkPhoneScreen with a linked phone', () => {
  const device = buildLinkedDevice({ last_synced_at: '2027-01-12T04:00:00Z' });

  it('shows the last sync time', async () => {
    await renderLinkPhone({ device });

    expect(screen.getByText('3 hours ago')).toBeVisible();
  });

  it('warns that a new code replaces the phone', async () => {
    await renderLinkPhone({ device });

    await pressButton('Link a different phone');

    expect(screen.getByText('This replaces the linked phone')).toBeVisible();
  });

  it('returns to Linked when the new phone claims the code', async () => {
    const { server } = await renderLinkPhone({ device });
    await pressButton('Link a different phone');
    server.setHandler(LEARNER_ROUTE, buildLearner({ device: buildLinkedDevice({ linked_at: NOW }) }));

    await emitLearnerEvent();

    expect(screen.getByRole('heading', { name: 'Linked' })).toBeVisible();
  });

  it('unlinks after the confirmation', async () => {
    const { server } = await renderLinkPhone({ device });
    server.setHandler('DELETE /learners/learner-1/device', () => {
      server.setHandler(LEARNER_ROUTE, buildLearner());
      return null;
    });

    await pressButton('Unlink phone');

    expect(screen.getByRole('heading', { name: 'Phone unlinked' })).toBeVisible();
  });

  it('keeps the link when the confirmation is cancelled', async () => {
    const { server, adapters } = await renderLinkPhone({ device });
    adapters.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Unlink phone');

    expect(server.getRequests('DELETE /learners/learner-1/device')).toEqual([]);
  });

  it('shows a failed unlink', async () => {
    const { server } = await renderLinkPhone({ device });
    server.isReachable = false;

    await pressButton('Unlink phone');

    expect(screen.getByText(/Can’t reach Pictostep/)).toBeVisible();
  });
});
