type Listener = (event: object) => void;

/** Replaces the global WebSocket. It stays unopened until a test emits the server's events. */
export class FakeWebSocket {
  /** The sockets created by the current test, oldest first. */
  static instances: FakeWebSocket[] = [];

  readonly OPEN = 1;
  readyState = 0;
  send = jest.fn();
  close = jest.fn();
  private readonly listeners = new Map<string, Listener>();

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  addEventListener(type: string, listener: Listener): void {
    this.listeners.set(type, listener);
  }

  removeEventListener(type: string): void {
    this.listeners.delete(type);
  }

  emitOpen(): void {
    this.readyState = this.OPEN;
    this.listeners.get('open')?.({});
  }

  emitMessage(message: object): void {
    this.listeners.get('message')?.({ data: JSON.stringify(message) });
  }

  emitClose(code: number): void {
    this.listeners.get('close')?.({ code });
  }
}
