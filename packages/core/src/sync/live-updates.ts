import { z } from 'zod';

import { RetryTimer } from '../async';
import type { PlatformPorts, UpdateSocket } from '../ports';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const messageSchema = z.object({ cursor: z.int() });

interface LiveUpdatesOptions extends Pick<PlatformPorts, 'apiUrl' | 'openSocket' | 'clock'> {
  token: string;
  onCursor(cursor: number): void;
  onUnauthorized(): void;
}

/** Keeps the `/updates` socket open. A message holds only a cursor; the sync engine does the rest. */
export class LiveUpdates {
  private socket: UpdateSocket | null = null;
  private readonly retryTimer: RetryTimer;

  constructor(private readonly options: LiveUpdatesOptions) {
    this.retryTimer = new RetryTimer(options.clock, () => this.openSocket());
  }

  /** Replaces any open socket, which may have closed without an event while the app was suspended. */
  connect(): void {
    this.disconnect();
    this.openSocket();
  }

  disconnect(): void {
    const { socket } = this;
    this.socket = null;
    this.retryTimer.reset();
    socket?.close();
  }

  private openSocket(): void {
    const { apiUrl, token, onCursor, onUnauthorized } = this.options;
    const socket = this.options.openSocket(`${apiUrl.replace(/^http/, 'ws')}/updates`);
    this.socket = socket;
    socket.addEventListener('open', () => socket.send(JSON.stringify({ token })));
    socket.addEventListener('message', ({ data }) => {
      if (this.socket !== socket) return;
      this.retryTimer.reset();
      onCursor(messageSchema.parse(JSON.parse(String(data))).cursor);
    });
    socket.addEventListener('close', ({ code }) => {
      if (this.socket !== socket) return;
      this.socket = null;
      if (code === UNAUTHORIZED_CLOSE_CODE) onUnauthorized();
      else this.retryTimer.recordFailure();
    });
  }
}
