const HEARTBEAT_INTERVAL_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 8000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;

export interface ServerFrame {
  type: string;
  learner_id?: string;
}

interface RealtimeSocketOptions {
  url: string;
  token: string;
  onFrame: (frame: ServerFrame) => void;
  /** Called when an authenticated connection is lost. */
  onDisconnect: () => void;
}

/** Keeps one authenticated WebSocket joined to learners' rooms, with a heartbeat and jittered backoff. */
export class RealtimeSocket {
  isConnected = false;
  private socket: WebSocket | null = null;
  private learnerIds: readonly string[] = [];
  private failureCount = 0;
  /** The next heartbeat, the response timeout or the next reconnection; one is pending at a time. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: RealtimeSocketOptions) {}

  /** Connects without waiting for the backoff, or verifies that the open connection is alive. */
  ensureConnection(): void {
    if (!this.socket) this.openSocket();
    else if (this.isConnected) this.sendHeartbeat();
  }

  setRooms(learnerIds: readonly string[]): void {
    const addedIds = learnerIds.filter((learnerId) => !this.learnerIds.includes(learnerId));
    this.learnerIds = learnerIds;
    if (this.isConnected) this.joinRooms(addedIds);
  }

  closeSocket(): void {
    clearTimeout(this.timer);
    this.isConnected = false;
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private openSocket(): void {
    this.socket = new WebSocket(this.options.url);
    this.socket.onopen = () => this.sendFrame({ type: 'authenticate', token: this.options.token });
    this.socket.onmessage = ({ data }) => this.handleFrame(JSON.parse(String(data)) as ServerFrame);
    this.socket.onclose = () => this.handleFailure();
    this.setTimer(() => this.handleFailure(), RESPONSE_TIMEOUT_MS);
  }

  private handleFrame(frame: ServerFrame): void {
    this.setTimer(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    if (frame.type === 'authenticated') {
      this.isConnected = true;
      this.failureCount = 0;
      this.joinRooms(this.learnerIds);
    }
    if (frame.type !== 'pong') this.options.onFrame(frame);
  }

  private handleFailure(): void {
    const wasConnected = this.isConnected;
    this.closeSocket();
    const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount, MAX_RECONNECT_DELAY_MS);
    this.failureCount += 1;
    this.setTimer(() => this.openSocket(), maxDelayMs * (0.5 + Math.random() / 2));
    if (wasConnected) this.options.onDisconnect();
  }

  private sendHeartbeat(): void {
    this.setTimer(() => this.handleFailure(), RESPONSE_TIMEOUT_MS);
    this.sendFrame({ type: 'ping' });
  }

  private joinRooms(learnerIds: readonly string[]): void {
    for (const learnerId of learnerIds) this.sendFrame({ type: 'join', room: `learner:${learnerId}` });
  }

  private sendFrame(frame: Record<string, string>): void {
    this.socket?.send(JSON.stringify(frame));
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
