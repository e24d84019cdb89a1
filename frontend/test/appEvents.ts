import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { LEARNER_ID } from './factories';
import { FakeWebSocket } from './FakeWebSocket';
import { advanceTime } from './renderApp';

/** Delivers a socket event, which makes the app sync and refetch its open queries. */
export async function emitLearnerEvent(type = 'learner:changed') {
  act(() => FakeWebSocket.getLatest().receiveFrame({ type, learner_id: LEARNER_ID }));
  await advanceTime();
  await advanceTime();
}

/** Calls the listeners that are subscribed to the mocked AppState. */
export async function emitAppStateChange(status: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter((_call, index) => results[index].value.remove.mock.calls.length === 0);
  act(() => activeCalls.forEach(([, listener]) => listener(status)));
  await advanceTime();
}
