import { api } from '@/services/api/generated';
import { createTestStore, flushPendingWork } from '@/test/createTestStore';
import { buildCards, buildEntry, buildLearner, buildSnapshot, buildSync, LEARNER_ID } from '@/test/factories';
import { ErrorResponse } from '@/test/FakeServer';
import { FakeWebSocket } from '@/test/FakeWebSocket';

import { selectLocalEntries } from '../selectors';
import { openLearner, requestScheduleSync } from './learners';

const photoEntry = buildEntry({ snapshot: buildSnapshot({ cards: buildCards(['Brush'], { image_id: 'image-1' }) }) });

function createSyncedStore() {
  const entries = [photoEntry, buildEntry({ id: 'entry-2' })];
  return createTestStore({ session: 'learnerMode', handlers: { 'GET /sync': buildSync({ entries }) } });
}

async function syncWithResponse({ store, server }, response) {
  server.setHandler('GET /sync', response);
  await store.dispatch(requestScheduleSync(LEARNER_ID));
  await flushPendingWork();
}

function getEntryIds({ store }) {
  return selectLocalEntries(store.getState(), LEARNER_ID).map(({ id }) => id);
}

describe('the schedule cache', () => {
  it.each([
    ['a full sync replaces it', buildSync({ entries: [buildEntry({ id: 'entry-3' })] }), ['entry-3']],
    [
      'a partial sync adds and removes entries',
      buildSync({ is_full: false, entries: [buildEntry({ id: 'entry-3' })], removed_entry_ids: ['entry-1'] }),
      ['entry-2', 'entry-3'],
    ],
    ['access_revoked clears it', new ErrorResponse(403, 'access_revoked'), []],
    ['another 403 keeps it', new ErrorResponse(403, 'permission_denied'), ['entry-1', 'entry-2']],
    ['a 401 keeps it', new ErrorResponse(401, 'not_authenticated'), ['entry-1', 'entry-2']],
    ['a server error keeps it', new ErrorResponse(500, 'server_error'), ['entry-1', 'entry-2']],
    ['a captive portal’s page keeps it', '<html>Sign in to Wi-Fi</html>', ['entry-1', 'entry-2']],
  ])('%s', async (_rule, response, expectedIds) => {
    const app = await createSyncedStore();

    await syncWithResponse(app, response);

    expect(getEntryIds(app)).toEqual(expectedIds);
  });

  it('keeps the identity of a snapshot that a sync did not change', async () => {
    const app = await createSyncedStore();
    const [{ snapshot }] = selectLocalEntries(app.store.getState(), LEARNER_ID);
    const startedEntry = { ...JSON.parse(JSON.stringify(photoEntry)), started_at: '2027-01-12T07:00:00Z' };

    await syncWithResponse(app, buildSync({ is_full: false, entries: [startedEntry] }));

    expect(selectLocalEntries(app.store.getState(), LEARNER_ID)[0].snapshot).toBe(snapshot);
  });

  it('is cleared for a learner who is missing from the account’s list', async () => {
    const app = await createSyncedStore();
    app.server.setHandler('GET /sync', new ErrorResponse(403, 'access_revoked'));

    await app.store.dispatch(api.endpoints.listLearners.initiate());
    await flushPendingWork();

    expect(getEntryIds(app)).toEqual([]);
  });

  it('holds the ten learners that were opened last', async () => {
    const { store } = await createTestStore({
      handlers: { 'GET /sync': ({ params }) => buildSync({ learner: buildLearner({ id: params.learner_id }) }) },
    });

    for (const learnerId of 'abcdefghijk') {
      store.dispatch(openLearner(learnerId));
      await flushPendingWork();
    }

    expect(Object.keys(store.getState().schedules.byLearnerId).join('')).toBe('bcdefghijk');
  });
});

describe('scheduled photos', () => {
  it('are downloaded once, before they are shown', async () => {
    const { store, adapters } = await createSyncedStore();

    await store.dispatch(requestScheduleSync(LEARNER_ID));

    expect(adapters.imageFiles.downloadImage.mock.calls).toEqual([
      [
        {
          imageId: 'image-1',
          url: 'https://api.test/images/image-1',
          headers: { Authorization: 'Bearer account-token' },
        },
      ],
    ]);
  });

  it('are deleted when access is revoked', async () => {
    const app = await createSyncedStore();

    await syncWithResponse(app, new ErrorResponse(403, 'access_revoked'));

    expect(app.adapters.imageFiles.findUri('image-1')).toBeNull();
  });
});

describe('sync timing', () => {
  async function countSyncRequests(server, durationMs: number) {
    await flushPendingWork();
    const initialCount = server.getRequests('GET /sync').length;
    await jest.advanceTimersByTimeAsync(durationMs);
    return server.getRequests('GET /sync').length - initialCount;
  }

  it('polls every 10 seconds while the socket is down', async () => {
    const { server } = await createSyncedStore();

    expect(await countSyncRequests(server, 30_000)).toBe(3);
  });

  it('does not poll while the socket is connected', async () => {
    const { server } = await createSyncedStore();
    FakeWebSocket.getLatest().acceptConnection();

    expect(await countSyncRequests(server, 19_000)).toBe(0);
  });

  it('answers an event with a sync from the cached cursor', async () => {
    const { server } = await createSyncedStore();

    FakeWebSocket.getLatest().receiveFrame({ type: 'routine:approved', learner_id: LEARNER_ID });
    await flushPendingWork();

    expect(server.getRequests('GET /sync').map(({ params }) => params.since)).toEqual([undefined, 'cursor-1']);
  });

  it('retries a failed sync although the socket is connected', async () => {
    const app = await createSyncedStore();
    FakeWebSocket.getLatest().acceptConnection();
    await syncWithResponse(app, new ErrorResponse(500, 'server_error'));

    expect(await countSyncRequests(app.server, 10_000)).toBe(1);
  });
});
