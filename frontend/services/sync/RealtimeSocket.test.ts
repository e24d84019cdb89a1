import { FakeWebSocket } from '@/test/FakeWebSocket';

import { RealtimeSocket } from './RealtimeSocket';

function openSocket() {
  const options = { url: 'wss://api.test/ws', token: 'secret', onFrame: jest.fn(), onDisconnect: jest.fn() };
  const socket = new RealtimeSocket(options);
  socket.setRooms(['learner-1']);
  socket.ensureConnection();
  FakeWebSocket.getLatest().acceptConnection();
  return { socket, ...options };
}

afterEach(() => jest.spyOn(Math, 'random').mockRestore());

it('authenticates in the first frame, then joins its rooms', () => {
  openSocket();

  expect(FakeWebSocket.getLatest().sentFrames).toEqual([
    { type: 'authenticate', token: 'secret' },
    { type: 'join', room: 'learner:learner-1' },
  ]);
});

it('joins only the rooms that were added', () => {
  const { socket } = openSocket();

  socket.setRooms(['learner-1', 'learner-2']);

  expect(FakeWebSocket.getLatest().sentFrames.slice(2)).toEqual([{ type: 'join', room: 'learner:learner-2' }]);
});

it('disconnects when a heartbeat is not answered', () => {
  const { onDisconnect } = openSocket();

  jest.advanceTimersByTime(28_000);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

it('stays connected when a heartbeat is answered', () => {
  const { socket } = openSocket();

  jest.advanceTimersByTime(20_000);
  FakeWebSocket.getLatest().receiveFrame({ type: 'pong' });
  jest.advanceTimersByTime(8000);

  expect(socket.isConnected).toBe(true);
});

it.each([
  [0, [250, 500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  [1, [500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
])('backs off exponentially with a jitter value of %i', (randomValue, expectedDelays) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  openSocket();

  const delays = expectedDelays.map(() => {
    const closedAt = Date.now();
    FakeWebSocket.getLatest().close();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  });

  expect(delays).toEqual(expectedDelays);
});

it('does not reconnect after it is closed', () => {
  const { socket } = openSocket();

  socket.closeSocket();
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
