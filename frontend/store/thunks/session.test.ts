import AsyncStorage from '@react-native-async-storage/async-storage';

import { api } from '@/services/api/generated';
import { createTestStore, flushPendingWork, stopTestStore } from '@/test/createTestStore';
import { buildRoutine, buildSession, LEARNER_ID, PIN_HASH } from '@/test/factories';

import { selectAppMode } from '../selectors';
import { checkCard } from './completions';
import { enterLearnerMode } from './learners';
import { signInAsMember, signOut } from './session';
import { learnerModeUnlocked } from '../slices/sessionSlice';

async function readAsyncStorage() {
  await flushPendingWork();
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function restartApp({ store, adapters }, options = {}) {
  await flushPendingWork();
  stopTestStore(store);
  return (await createTestStore({ session: 'stored', adapters, ...options })).store;
}

function listRoutines(store) {
  return store.dispatch(api.endpoints.listRoutines.initiate({ learnerId: LEARNER_ID }));
}

describe('stored state', () => {
  it.each(['account-token', PIN_HASH])('keeps the secret %s out of AsyncStorage', async (secret) => {
    await createTestStore({ session: 'learnerMode' });

    expect(await readAsyncStorage()).not.toContain(secret);
  });

  it('discards a token that survived a reinstall', async () => {
    const app = await createTestStore();
    await AsyncStorage.clear();

    const store = await restartApp(app);

    expect(store.getState().credentials.token).toBeNull();
  });

  it('stays signed in when the server is unreachable', async () => {
    const store = await restartApp(await createTestStore(), { isReachable: false });

    await listRoutines(store);

    expect(selectAppMode(store.getState())).toBe('caregiver');
  });

  it('answers a query with its last response while offline', async () => {
    const app = await createTestStore({ handlers: { 'GET /routines': [buildRoutine()] } });
    await listRoutines(app.store);

    const { data } = await listRoutines(await restartApp(app, { isReachable: false }));

    expect(data).toMatchObject([{ title: 'Good morning' }]);
  });

  it('resets a slice of the wrong shape and keeps the completion queue', async () => {
    const app = await createTestStore({ session: 'learnerMode', isReachable: false });
    app.store.dispatch(checkCard({ entryId: 'entry-1', cardId: 'card-1', isFinalCard: false }));
    await AsyncStorage.setItem('pictostep.schedules', JSON.stringify({ byLearnerId: '{"learner-1":{"entries":7}}' }));

    const { schedules, completionQueue } = (await restartApp(app, { isReachable: false })).getState();

    expect(schedules.byLearnerId).toEqual({});
    expect(completionQueue.items).toMatchObject([{ card_id: 'card-1' }]);
  });

  it('holds nothing of the account after sign-out', async () => {
    const { store } = await createTestStore({
      session: 'learnerMode',
      handlers: { 'GET /routines': [buildRoutine()] },
    });
    await listRoutines(store);

    await store.dispatch(signOut());

    expect(await readAsyncStorage()).not.toMatch(/learner-1|account-1|Good morning/);
  });
});

describe('a sign-in on a linked phone', () => {
  async function signInOnLinkedPhone() {
    const app = await createTestStore({
      session: 'linkedPhone',
      handlers: { 'GET /learners/learner-1/members': [], 'GET /routines': [buildRoutine()] },
    });
    app.store.dispatch(learnerModeUnlocked());
    await app.store.dispatch(signInAsMember(buildSession(), LEARNER_ID));
    return app;
  }

  it('stores neither the account nor its responses', async () => {
    const { store, adapters } = await signInOnLinkedPhone();

    await listRoutines(store);

    const storedText = (await readAsyncStorage()) + (await adapters.secureStorage.getItem('pictostep.credentials'));
    expect(storedText).not.toMatch(/account-token|sam@example|wash face/);
  });

  it('ends with a restart, which reopens Learner mode', async () => {
    const store = await restartApp(await signInOnLinkedPhone());

    expect(selectAppMode(store.getState())).toBe('learner');
  });

  it('is revoked on return to Learner mode', async () => {
    const { store, server } = await signInOnLinkedPhone();

    store.dispatch(enterLearnerMode(LEARNER_ID));
    await flushPendingWork();

    expect(server.getRequests('POST /auth/logout')).toMatchObject([{ token: 'account-token' }]);
  });
});
