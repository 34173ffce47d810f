// A driver app's socket: shifts come in, and positions go out.
import {
  SOCKET_PATH,
  SOCKET_REJECTED,
  type ClientMessage,
  type Pose,
  type ServerEvent,
  type Shift,
} from '@ohtli/contract';
import WebSocket from 'ws';

export class DriverLink {
  private socket?: WebSocket;
  private rejected = false;

  constructor(
    private readonly serverUrl: string,
    private readonly token: string,
    private readonly onShift: (shift: Shift) => void
  ) {}

  /** Connects first if need be, and then that position is skipped. */
  report(pose: Pose): void {
    if (this.rejected) return;
    this.socket ??= this.connect();
    if (this.socket.readyState === WebSocket.OPEN)
      this.send({ type: 'position', ...pose });
  }

  close(): void {
    this.socket?.terminate();
  }

  private send(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  private connect(): WebSocket {
    return new WebSocket(this.serverUrl + SOCKET_PATH)
      .on('open', () =>
        this.send({ type: 'hello', role: 'driver', token: this.token })
      )
      .on('message', (bytes: Buffer) => {
        const event = JSON.parse(bytes.toString()) as ServerEvent;
        if (event.type === 'shift') this.onShift(event.shift);
      })
      .on('error', () => {}) // a close follows
      .on('close', (code) => {
        this.rejected = code === SOCKET_REJECTED;
        this.socket = undefined;
      });
  }
}
