import { fireEvent, screen } from '@testing-library/react-native';

import { buildAccount, buildLearner, buildLearnerSummary } from '@/test/factories';
import { ErrorResponse } from '@/test/FakeServer';
import { enterText, pressButton, renderApp } from '@/test/renderApp';

describe('LearnerListScreen', () => {
  it('opens a learner’s Today tab', async () => {
    const { getPathname } = await renderApp('/learners', { handlers: { 'GET /learners': [buildLearnerSummary()] } });

    await pressButton('Bean, No tasks today, 0 of 0 cards done');

    expect(getPathname()).toBe('/learner/learner-1/today');
  });

  it.each([
    ['Account', '/account'],
    ['Join by code', '/join'],
  ])('offers "%s" without any learner', async (label, expectedPath) => {
    const { getPathname } = await renderApp('/learners');

    await pressButton(label);

    expect(getPathname()).toBe(expectedPath);
  });

  it('sorts the learners by nickname', async () => {
    const learners = ['Zed', 'Émile', 'amy'].map((nickname) => buildLearnerSummary({ id: nickname, nickname }));

    await renderApp('/learners', { handlers: { 'GET /learners': learners } });

    const nicknames = screen.getAllByText(/^(Zed|Émile|amy)$/).map(({ props }) => props.children);
    expect(nicknames).toEqual(['amy', 'Émile', 'Zed']);
  });

  it('loads the list on retry', async () => {
    const { server } = await renderApp('/learners', {
      handlers: { 'GET /learners': new ErrorResponse(500, 'server_error') },
    });
    server.setHandler('GET /learners', [buildLearnerSummary({ done_count: 2, total_count: 11 })]);

    await pressButton('Try again');

    expect(screen.getByText('2/11')).toBeOnTheScreen();
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('with is_email_verified %s, shows %i verification row', async (is_email_verified, expectedCount) => {
    await renderApp('/learners', { handlers: { 'GET /account': buildAccount({ is_email_verified }) } });

    expect(screen.queryAllByRole('button', { name: /^Confirm your email/ })).toHaveLength(expectedCount);
  });
});

describe('AddLearnerSheet', () => {
  async function openSheet(handlers = {}) {
    const app = await renderApp('/learners', { handlers: { 'POST /learners': buildLearner(), ...handlers } });
    await pressButton('Add a learner');
    return app;
  }

  it('sends the nickname, the avatar and the phone’s time zone', async () => {
    const { server } = await openSheet();
    await enterText('Nickname', ' Bean ');
    fireEvent.press(screen.getByRole('radio', { name: 'Turtle' }));

    await pressButton('Add learner');

    expect(server.getRequests('POST /learners')).toMatchObject([
      { body: { nickname: 'Bean', avatar: 'turtle', time_zone: 'UTC' } },
    ]);
  });

  it.each([
    ['  ', 'Enter a nickname.'],
    ['a'.repeat(21), 'Use 20 characters or fewer.'],
  ])('rejects the nickname %j', async (nickname, expectedMessage) => {
    await openSheet();
    await enterText('Nickname', nickname);

    await pressButton('Add learner');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('accepts a nickname of 20 emoji', async () => {
    const { server } = await openSheet();
    await enterText('Nickname', '🦊'.repeat(20));

    await pressButton('Add learner');

    expect(server.getRequests('POST /learners')).toHaveLength(1);
  });

  it('retries with the same ID', async () => {
    const { server } = await openSheet({ 'POST /learners': new ErrorResponse(500, 'server_error') });
    await enterText('Nickname', 'Bean');

    await pressButton('Add learner');
    await pressButton('Add learner');

    const [firstRequest, secondRequest] = server.getRequests('POST /learners');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('retries with the same ID after it is reopened', async () => {
    const { server } = await openSheet({ 'POST /learners': new ErrorResponse(500, 'server_error') });
    await enterText('Nickname', 'Bean');
    await pressButton('Add learner');
    await pressButton('Close');

    await pressButton('Add a learner');
    await pressButton('Add learner');

    const [firstRequest, secondRequest] = server.getRequests('POST /learners');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('reopens empty when a request with a lost response created the learner', async () => {
    const { server } = await openSheet();
    server.setHandler('POST /learners', ({ body }) => {
      server.setHandler('GET /learners', [buildLearnerSummary(body)]);
      return new ErrorResponse(504, 'server_error');
    });
    await enterText('Nickname', 'Bean');
    await pressButton('Add learner');
    await pressButton('Close');

    await pressButton('Add a learner');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('');
  });

  it('preselects an avatar that no other learner has', async () => {
    await openSheet({ 'GET /learners': [buildLearnerSummary({ avatar: 'fox' })] });

    expect(screen.getByRole('radio', { name: 'Rocket' })).toBeChecked();
  });

  it.each([
    ['Close', 'Bean'],
    ['Add learner', ''],
  ])('after "%s", reopens with the nickname %j', async (label, expectedNickname) => {
    await openSheet();
    await enterText('Nickname', 'Bean');

    await pressButton(label);
    await pressButton('Add a learner');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue(expectedNickname);
  });
});
