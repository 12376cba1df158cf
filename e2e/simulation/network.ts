import { EventEmitter } from 'node:events';

import type { UpdateSocket } from '@regnal/core';
import type { ReignUpdateResult, Session, State } from '@regnal/core/api';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { ApiRequest, ApiResponse } from './api-connection';
import { formatBody } from './log-format';
import type { SimulatedProcess } from './simulated-process';
import type { World } from './world';

const FAULTS = ['lostRequest', 'lostResponse', 'duplicate', 'delay', 'timeout', 'proxy'] as const;
type Fault = (typeof FAULTS)[number];

const UNAUTHORIZED_CLOSE_CODE = 4401;
const ABNORMAL_CLOSE_CODE = 1006;

/** One device's route to the server. */
export interface Link {
  readonly name: string;
  isConnected: boolean;
  /** The probability that a request gets one of `FAULTS`. */
  faultRate: number;
}

export interface Exchange {
  link: Link;
  request: ApiRequest;
  response: ApiResponse;
}

interface NetworkEvents {
  /** The server has handled a request, whether or not the response arrives. */
  handled: [Exchange];
  received: [Exchange, SimulatedProcess];
}

interface OpenSocket {
  link: Link;
  token: string;
  sendCursor(): void;
  close(code: number): void;
}

/**
 * Forwards requests to the real server, with faults. `/updates` is simulated from the writes
 * that pass through, because a real socket would deliver its messages at unrepeatable times.
 */
export class Network extends EventEmitter<NetworkEvents> {
  private readonly sockets = new Set<OpenSocket>();
  private readonly validTokens = new Set<string>();
  private cursor = 0;

  constructor(private readonly world: World) {
    super();
  }

  createAdapter(link: Link, process: SimulatedProcess): AxiosAdapter {
    return (config) =>
      new Promise((resolve, reject) => {
        const rejectRequest = (): void =>
          reject(new AxiosError('Network Error', 'ERR_NETWORK', config));
        if (config.signal?.aborted) return rejectRequest();
        config.signal?.addEventListener?.('abort', rejectRequest);
        const cancelTimeout = process.startTimer(config.timeout ?? 0, rejectRequest);
        this.transmitRequest(link, toApiRequest(config), process, (apiResponse) => {
          cancelTimeout();
          config.signal?.removeEventListener?.('abort', rejectRequest);
          if (!apiResponse) return rejectRequest();
          const response = { ...apiResponse, config, statusText: '', headers: {} };
          if (apiResponse.status < 400) return resolve(response);
          reject(new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, response));
        });
      });
  }

  openSocket(link: Link, process: SimulatedProcess): UpdateSocket {
    const events = new EventEmitter();
    const emitLater = (type: string, event?: object): void => {
      process.startTimer(this.getLatencyMs(), () => events.emit(type, event));
    };
    const socket: OpenSocket = {
      link,
      token: '',
      sendCursor: () => emitLater('message', { data: JSON.stringify({ cursor: this.cursor }) }),
      close: (code) => {
        if (this.sockets.delete(socket)) emitLater('close', { code });
      },
    };
    this.sockets.add(socket);
    process.onExit(() => this.sockets.delete(socket));
    if (link.isConnected) emitLater('open');
    else socket.close(ABNORMAL_CLOSE_CODE);
    return {
      addEventListener: (type: string, listener: (event: object) => void) => {
        events.on(type, listener);
      },
      send: (message) => {
        socket.token = (JSON.parse(message) as { token: string }).token;
        if (this.sockets.has(socket)) this.notifySocket(socket);
      },
      close: () => void this.sockets.delete(socket),
    };
  }

  setConnected(link: Link, isConnected: boolean): void {
    link.isConnected = isConnected;
    for (const socket of this.sockets) {
      if (!socket.link.isConnected) socket.close(ABNORMAL_CLOSE_CODE);
    }
  }

  async expireSessions(): Promise<void> {
    await this.world.api.callDevRoute('/dev/users/expire-sessions', { email: this.world.email });
    this.validTokens.clear();
    this.announceChange();
  }

  /** A write raises the server's cursor by at most 1. An overestimate only causes one more pull. */
  announceChange(cursor = this.cursor + 1): void {
    this.cursor = cursor;
    for (const socket of this.sockets) {
      if (socket.token) this.notifySocket(socket);
    }
  }

  /** Reads the whole state, with no fault and unseen by the oracles. */
  async readServerState(): Promise<State> {
    const authorization = `Bearer ${[...this.validTokens].at(-1)}`;
    const request = { method: 'GET', path: '/state', authorization };
    return (await this.world.api.sendRequest(request)).data as State;
  }

  /** Calls `onResponse` with null for a broken connection, and never for a timeout. */
  private transmitRequest(
    link: Link,
    request: ApiRequest,
    process: SimulatedProcess,
    onResponse: (response: ApiResponse | null) => void,
  ): void {
    const { world } = this;
    const fault = world.random.getBoolean(link.faultRate) ? world.random.pickItem(FAULTS) : null;
    if (fault) world.logAction(`${link.name} ${fault}: ${request.method} ${request.path}`);
    world.scheduler.startTimer(this.getLatencyMs(fault), async () => {
      if (!link.isConnected || fault === 'lostRequest') {
        return process.dispatchCallback(() => onResponse(null));
      }
      if (fault === 'duplicate') await this.handleRequest(link, request);
      const exchange = await this.handleRequest(link, request);
      if (fault === 'timeout') return;
      process.startTimer(this.getLatencyMs(fault), () => {
        if (!link.isConnected || fault === 'lostResponse') return onResponse(null);
        if (fault === 'proxy') return onResponse({ status: 502, data: 'Bad Gateway' });
        this.emit('received', exchange, process);
        onResponse(exchange.response);
      });
    });
  }

  private async handleRequest(link: Link, request: ApiRequest): Promise<Exchange> {
    const { method, path, body } = request;
    const response = await this.world.api.sendRequest(request);
    const { status, data } = response;
    this.world.logDetail(
      () => `${link.name} ${method} ${path} ${formatBody(body)} -> ${status} ${formatBody(data)}`,
    );
    const exchange = { link, request, response };
    this.emit('handled', exchange);
    if (status >= 400) return exchange;
    if (path.startsWith('/state')) this.cursor = (data as State).cursor;
    else if (path === '/auth/verify') this.validTokens.add((data as Session).token);
    else if (path === '/reign') this.announceChange((data as ReignUpdateResult).cursor);
    else if (method !== 'GET') this.announceChange();
    return exchange;
  }

  private notifySocket(socket: OpenSocket): void {
    if (this.validTokens.has(socket.token)) socket.sendCursor();
    else socket.close(UNAUTHORIZED_CLOSE_CODE);
  }

  /** Two delays together stay below the client's timeout. */
  private getLatencyMs(fault: Fault | null = null): number {
    return this.world.random.getInteger(5, fault === 'delay' ? 4_500 : 150);
  }
}

function toApiRequest(config: InternalAxiosRequestConfig): ApiRequest {
  const { method = '', url = '', headers, data } = config;
  const { pathname, search } = new URL(url);
  return {
    method: method.toUpperCase(),
    path: pathname + search,
    authorization: headers.get('Authorization')?.toString(),
    body: typeof data === 'string' ? (JSON.parse(data) as unknown) : undefined,
  };
}
