/** A WebSocket that stays connecting until the test calls `acceptConnection`. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];
  sentFrames: unknown[] = [];
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest() {
    return FakeWebSocket.instances.at(-1)!;
  }

  send(data: string) {
    this.sentFrames.push(JSON.parse(data));
  }

  close() {
    this.onclose?.();
  }

  receiveFrame(frame: object) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  acceptConnection() {
    this.onopen?.();
    this.receiveFrame({ type: 'authenticated' });
  }
}
