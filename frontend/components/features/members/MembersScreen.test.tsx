import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { emitLearnerEvent } from '@/test/appEvents';
import { buildLearner, buildMember, NOW } from '@/test/factories';
import { ErrorResponse } from '@/test/FakeServer';
import { pressButton, renderApp } from '@/test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const MEMBERS_ROUTE = 'GET /learners/learner-1/members';
const REMOVE_ROUTE = 'DELETE /learners/learner-1/members/account-2';
const LEAVE_ROUTE = 'DELETE /learners/learner-1/members/account-1';
const INVITE = { code: 'ACD346', expires_at: NOW, expires_in_seconds: 172_800 };
const OTHER_MEMBER = buildMember({
  user_id: 'account-2',
  display_name: 'Alex',
  email: 'alex@example.test',
  role: 'co',
});

function renderMembers(handlers = {}) {
  return renderApp('/learner/learner-1/members', {
    handlers: {
      [MEMBERS_ROUTE]: [buildMember(), OTHER_MEMBER],
      [REMOVE_ROUTE]: null,
      'POST /invites': INVITE,
      ...handlers,
    },
  });
}

function renderAsCoCaregiver() {
  return renderMembers({
    'GET /learners/learner-1': buildLearner({ role: 'co' }),
    [MEMBERS_ROUTE]: [
      buildMember({ user_id: 'account-3', display_name: 'Kim' }),
      buildMember({ role: 'co' }),
      OTHER_MEMBER,
    ],
    [LEAVE_ROUTE]: null,
  });
}

describe('MembersScreen for the owner', () => {
  it('lists the members with their roles', async () => {
    await renderMembers();

    const texts = screen.getAllByText(/^(Sam \(you\)|Alex|Owner|Co-caregiver)$/).map(({ props }) => props.children);
    expect(texts).toEqual(['Sam (you)', 'Owner', 'Alex', 'Co-caregiver']);
  });

  it('shows a member who joins while it is open', async () => {
    const { server } = await renderMembers({ [MEMBERS_ROUTE]: [buildMember()] });
    server.setHandler(MEMBERS_ROUTE, [buildMember(), OTHER_MEMBER]);

    await emitLearnerEvent();

    expect(screen.getByText('Alex')).toBeVisible();
  });

  it('has no action that removes the owner', async () => {
    await renderMembers();

    expect(screen.queryByRole('button', { name: /^(Remove Sam|Leave)/ })).toBeNull();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with the confirmation answered %s sends %i removal requests', async (isConfirmed, expectedCount) => {
    const { server, adapters } = await renderMembers();
    adapters.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);

    await pressButton('Remove Alex');

    expect(server.getRequests(REMOVE_ROUTE)).toHaveLength(expectedCount);
  });

  it.each([true, false])('mentions unlinking only if has_linked_device (%s)', async (hasLinkedDevice) => {
    const members = [buildMember(), { ...OTHER_MEMBER, has_linked_device: hasLinkedDevice }];
    const { adapters } = await renderMembers({ [MEMBERS_ROUTE]: members });

    await pressButton('Remove Alex');

    const [{ message }] = adapters.dialogs.requestConfirmation.mock.lastCall;
    expect(message.includes('They linked Bean’s phone, so it will be unlinked too.')).toBe(hasLinkedDevice);
  });

  it('shows a failed removal', async () => {
    const { server } = await renderMembers();
    server.isReachable = false;

    await pressButton('Remove Alex');

    expect(screen.getByText(/Can’t reach Pictostep/)).toBeVisible();
  });
});

describe('MembersScreen for a co-caregiver', () => {
  it('has no Remove button', async () => {
    await renderAsCoCaregiver();

    expect(screen.getByText('Alex')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
  });

  it('leaves and returns to the learner list', async () => {
    const { server, getPathname } = await renderAsCoCaregiver();

    await pressButton('Leave Bean’s team');

    expect(server.getRequests(LEAVE_ROUTE)).toHaveLength(1);
    expect(getPathname()).toBe('/learners');
  });
});

describe('InviteSheet', () => {
  it('shows the code with its lifetime', async () => {
    await renderMembers();

    await pressButton('Invite');

    expect(screen.getByLabelText('Invite code: A C D 3 4 6')).toBeOnTheScreen();
    expect(screen.getByText('Works once, for 48 hours')).toBeOnTheScreen();
  });

  it('opens the share sheet with the code and instructions', async () => {
    const { adapters } = await renderMembers();
    await pressButton('Invite');

    await pressButton('Share invite');

    expect(adapters.dialogs.shareText).toHaveBeenCalledWith(
      expect.stringContaining('tap “Join by code” and enter ACD-346.'),
    );
  });

  it('copies the code', async () => {
    await renderMembers();
    await pressButton('Invite');

    await pressButton('Copy code');

    expect(setStringAsync).toHaveBeenCalledWith('ACD-346');
    expect(screen.getByRole('button', { name: 'Copied' })).toBeOnTheScreen();
  });

  it('retries a failed request', async () => {
    const { server } = await renderMembers({ 'POST /invites': new ErrorResponse(503, 'service_unavailable') });
    await pressButton('Invite');
    server.setHandler('POST /invites', INVITE);

    await pressButton('Try again');

    expect(screen.getByLabelText('Invite code: A C D 3 4 6')).toBeOnTheScreen();
  });
});
