import { createTestStore, flushPendingWork } from '@/test/createTestStore';
import { buildAccount, buildEntry, buildSession, buildSync, LEARNER_ID } from '@/test/factories';
import { ErrorResponse } from '@/test/FakeServer';

import { sessionExpired } from '../actions';
import { selectLocalEntries, selectQueuedCompletions } from '../selectors';
import { checkCard, undoCheck } from './completions';
import { requestScheduleSync } from './learners';
import { startAccountSession } from './session';
import { temporaryTokenReceived } from '../slices/credentialsSlice';

function createLearnerStore(handlers = {}) {
  return createTestStore({
    session: 'learnerMode',
    handlers: { 'GET /sync': buildSync({ entries: [buildEntry()] }), ...handlers },
  });
}

function queueCheck(store, cardId: string, isFinalCard = false) {
  return store.dispatch(checkCard({ entryId: 'entry-1', cardId, isFinalCard }));
}

function getQueuedCardIds(store) {
  return selectQueuedCompletions(store.getState()).map(({ card_id }) => card_id);
}

it.each([
  ['an ordinary check at once', false, 0, 1],
  ['no final check within its undo window', true, 4999, 0],
  ['the final check after its undo window', true, 5000, 1],
])('uploads %s', async (_rule, isFinalCard, elapsedMs, expectedCount) => {
  const { store, server } = await createLearnerStore();

  queueCheck(store, 'card-1', isFinalCard);
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(server.getUploadedCompletions()).toHaveLength(expectedCount);
});

it('never uploads an undone final check as done', async () => {
  const { store, server } = await createLearnerStore();

  store.dispatch(undoCheck(queueCheck(store, 'card-3', true)));
  await jest.advanceTimersByTimeAsync(6000);

  expect(server.getUploadedCompletions().map(({ undone }) => undone)).toEqual([true]);
});

it('uploads a held check after the clock is set back', async () => {
  const { store, server } = await createLearnerStore();
  queueCheck(store, 'card-3', true);

  jest.setSystemTime(Date.now() - 3_600_000);
  await jest.advanceTimersByTimeAsync(5000);

  expect(server.getUploadedCompletions()).toHaveLength(1);
});

it('uploads an undo that was made during the check’s upload', async () => {
  const { store, server } = await createLearnerStore();

  const check = queueCheck(store, 'card-1');
  // Starts the upload without letting it finish.
  jest.advanceTimersByTime(0);
  store.dispatch(undoCheck(check));
  await flushPendingWork();

  expect(server.getUploadedCompletions().map(({ undone }) => undone)).toEqual([false, true]);
});

it('keeps only the items that the server did not answer', async () => {
  const statusByCardId = { 'card-1': 'rejected', 'card-2': 'accepted' };
  const { store } = await createLearnerStore({
    'POST /completions': ({ body }) => ({
      results: body.completions
        .map(({ id, card_id }) => ({ id, status: statusByCardId[card_id] }))
        .filter(({ status }) => status),
    }),
  });

  ['card-1', 'card-2', 'card-3'].forEach((cardId) => queueCheck(store, cardId));
  await flushPendingWork();

  expect(getQueuedCardIds(store)).toEqual(['card-3']);
});

it('splits a long queue into batches of 500', async () => {
  const { store, server } = await createLearnerStore();
  server.isReachable = false;
  Array.from({ length: 501 }, () => queueCheck(store, 'card-1'));
  await flushPendingWork();

  server.isReachable = true;
  await jest.advanceTimersByTimeAsync(10_000);

  expect(server.getRequests('POST /completions').map(({ body }) => body.completions.length)).toEqual([500, 1]);
});

it('keeps an accepted check when an older sync response arrives', async () => {
  const { store } = await createLearnerStore();
  queueCheck(store, 'card-1');
  await flushPendingWork();

  await store.dispatch(requestScheduleSync(LEARNER_ID));

  expect(selectLocalEntries(store.getState(), LEARNER_ID)[0].completions).toMatchObject([{ card_id: 'card-1' }]);
});

it('keeps the queue after a 401', async () => {
  const { store } = await createLearnerStore({ 'POST /completions': new ErrorResponse(401, 'not_authenticated') });

  queueCheck(store, 'card-1');
  await flushPendingWork();

  expect(getQueuedCardIds(store)).toEqual(['card-1']);
});

it.each([
  ['account-1', 1],
  ['account-2', 0],
])('after the session of account-1 expired, a sign-in as %s uploads %i checks', async (accountId, expectedCount) => {
  const { store, server } = await createLearnerStore();
  store.dispatch(sessionExpired());
  queueCheck(store, 'card-1');

  store.dispatch(startAccountSession(buildSession({ token: 'new-token', account: buildAccount({ id: accountId }) })));
  await flushPendingWork();

  expect(server.getUploadedCompletions()).toHaveLength(expectedCount);
});

it('uploads with the phone’s own token during another account’s sign-in', async () => {
  const { store, server } = await createLearnerStore();
  store.dispatch(temporaryTokenReceived('non-member-token'));

  queueCheck(store, 'card-1');
  await flushPendingWork();

  expect(server.getRequests('POST /completions')).toMatchObject([{ token: 'account-token' }]);
});
