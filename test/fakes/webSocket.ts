/** Replaces the global WebSocket. It never opens until a test calls its handlers. */
export class FakeWebSocket {
  /** The sockets created by the current test, oldest first. */
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }
}
