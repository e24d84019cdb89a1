import AsyncStorage from '@react-native-async-storage/async-storage';
import { array, assert, asyncProperty, constantFrom } from 'fast-check';

import { createTestStore, flushPendingWork, stopTestStore } from '@/test/createTestStore';
import { buildCards, buildEntry, buildSnapshot, buildSync, LEARNER_ID } from '@/test/factories';
import { ErrorResponse } from '@/test/FakeServer';
import { FakeWebSocket } from '@/test/FakeWebSocket';

import { selectLocalEntries, selectQueuedCompletions } from './selectors';
import { checkCard, undoCheck } from './thunks/completions';

const cards = buildCards(['One', 'Two', 'Three', 'Four', 'Five', 'Six']);

function getDoneCardIds(completions) {
  return [...new Set(completions.filter(({ undone }) => !undone).map(({ card_id }) => card_id))].sort();
}

/** A linked phone on the real store, a model of the server's merge rule, and what the learner actually did. */
class Simulation {
  app;
  expectedCardIds: string[] = [];
  serverCompletionById = new Map();
  private lastCheck = null;
  private receivedBatches = [];
  private isNextResponseLost = false;

  private handlers = {
    'GET /sync': () =>
      buildSync({
        entries: [
          buildEntry({ snapshot: buildSnapshot({ cards }), completions: [...this.serverCompletionById.values()] }),
        ],
      }),
    'POST /completions': ({ body }) => {
      this.receivedBatches.push(body.completions);
      this.applyBatch(body.completions);
      const isLost = this.isNextResponseLost;
      this.isNextResponseLost = false;
      if (isLost) return new ErrorResponse(504, 'server_error');
      return { results: body.completions.map(({ id }) => ({ id, status: 'accepted' })) };
    },
  };

  private applyBatch(completions) {
    for (const completion of completions) {
      if (!this.serverCompletionById.get(completion.id)?.undone)
        this.serverCompletionById.set(completion.id, completion);
    }
  }

  async installApp() {
    await AsyncStorage.clear();
    this.app = await createTestStore({ session: 'linkedPhone', handlers: this.handlers });
  }

  getClientCardIds() {
    return getDoneCardIds(selectLocalEntries(this.app.store.getState(), LEARNER_ID)[0].completions);
  }

  checkNextCard() {
    const card = cards[this.expectedCardIds.length];
    if (!card) return;
    this.expectedCardIds.push(card.id);
    this.lastCheck = this.app.store.dispatch(
      checkCard({ entryId: 'entry-1', cardId: card.id, isFinalCard: card === cards.at(-1) }),
    );
  }

  undoLastCheck() {
    if (!this.lastCheck) return;
    this.app.store.dispatch(undoCheck(this.lastCheck));
    this.expectedCardIds.pop();
    this.lastCheck = null;
  }

  async restartApp() {
    const { store, server, adapters } = this.app;
    stopTestStore(store);
    this.lastCheck = null;
    this.app = await createTestStore({
      session: 'stored',
      adapters,
      handlers: this.handlers,
      isReachable: server.isReachable,
    });
  }

  loseNextResponse() {
    this.isNextResponseLost = true;
  }

  repeatBatchesInReverse() {
    [...this.receivedBatches].reverse().forEach((batch) => this.applyBatch(batch));
  }

  disconnectNetwork() {
    this.app.server.isReachable = false;
    FakeWebSocket.getLatest().close();
  }

  reconnectNetwork() {
    this.app.server.isReachable = true;
    FakeWebSocket.getLatest().acceptConnection();
  }

  async advanceClock() {
    await jest.advanceTimersByTimeAsync(6000);
  }
}

const operationNames = constantFrom(
  'checkNextCard',
  'checkNextCard',
  'checkNextCard',
  'undoLastCheck',
  'restartApp',
  'loseNextResponse',
  'repeatBatchesInReverse',
  'disconnectNetwork',
  'reconnectNetwork',
  'advanceClock',
);

it('ends with client and server in agreement, and no check lost', async () => {
  const property = asyncProperty(array(operationNames, { minLength: 5, maxLength: 30 }), async (operations) => {
    const simulation = new Simulation();
    await simulation.installApp();

    for (const operation of operations) {
      await simulation[operation]();
      await flushPendingWork();
      expect(simulation.getClientCardIds()).toEqual(simulation.expectedCardIds);
    }
    simulation.reconnectNetwork();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(getDoneCardIds([...simulation.serverCompletionById.values()])).toEqual(simulation.expectedCardIds);
    expect(simulation.getClientCardIds()).toEqual(simulation.expectedCardIds);
    expect(selectQueuedCompletions(simulation.app.store.getState())).toEqual([]);
  }).afterEach(async () => jest.clearAllTimers());

  await assert(property, { seed: 20270112, numRuns: 100 });
});
