import { createAppStore } from '@/store/createAppStore';
import { enterLearnerMode, openLearner } from '@/store/thunks/learners';
import { startAccountSession, startDeviceSession } from '@/store/thunks/session';

import { buildAccount, buildLearner, buildSession, buildSync, LEARNER_ID } from './factories';
import { createFakeAdapters } from './fakeAdapters';
import { FakeServer } from './FakeServer';

export interface TestStoreOptions {
  /** `stored` starts from what an earlier store in the test persisted; pass that store's `adapters` too. */
  session?: 'signedOut' | 'caregiver' | 'learnerMode' | 'linkedPhone' | 'stored';
  /** Handlers by `METHOD /path`, added to the defaults. */
  handlers?: Record<string, unknown>;
  adapters?: ReturnType<typeof createFakeAdapters>;
  isReachable?: boolean;
}

const DEFAULT_HANDLERS = {
  'GET /account': buildAccount(),
  'GET /server-info': { contact_email: 'help@example.test', uses_language_model: false },
  'GET /learners': [],
  [`GET /learners/${LEARNER_ID}`]: buildLearner(),
  'GET /sync': buildSync(),
  'GET /schedule': [],
  'GET /routines': [],
  'GET /repeat-rules': [],
  'GET /notifications': [],
  'POST /auth/logout': null,
  'PUT /device/status': null,
  'POST /completions': ({ body }) => ({ results: body.completions.map(({ id }) => ({ id, status: 'accepted' })) }),
};

/** Lets requests resolve and persistence write. */
export function flushPendingWork() {
  return jest.advanceTimersByTimeAsync(50);
}

/** Creates the real store over a fake server and fake adapters. */
export async function createTestStore({
  session = 'caregiver',
  handlers,
  adapters = createFakeAdapters(),
  isReachable = true,
}: TestStoreOptions = {}) {
  const server = new FakeServer();
  server.isReachable = isReachable;
  for (const [route, handler] of Object.entries({ ...DEFAULT_HANDLERS, ...handlers }))
    server.setHandler(route, handler);

  const store = await createAppStore(adapters, server.httpClient);
  if (session === 'linkedPhone') store.dispatch(startDeviceSession({ token: 'device-token', learner: buildLearner() }));
  if (session === 'caregiver' || session === 'learnerMode') store.dispatch(startAccountSession(buildSession()));
  if (session === 'learnerMode') {
    store.dispatch(openLearner(LEARNER_ID));
    store.dispatch(enterLearnerMode(LEARNER_ID));
  }
  await flushPendingWork();
  return { store, server, adapters };
}

/** Ends a store's background work, as closing the app does. */
export function stopTestStore(store) {
  store.dispatch((_dispatch, _getState, services) => services.syncEngine?.stopSync());
}
