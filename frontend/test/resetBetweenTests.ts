import AsyncStorage from '@react-native-async-storage/async-storage';

import { NOW } from './factories';
import { FakeWebSocket } from './FakeWebSocket';

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(NOW) });
  FakeWebSocket.instances = [];
  globalThis.WebSocket = FakeWebSocket;
  await AsyncStorage.clear();
});

afterEach(() => jest.clearAllTimers());
