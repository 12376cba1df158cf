import { once } from 'node:events';
import { request as createHttpRequest, type IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import type { ClockPort } from '@regnal/core';

export interface ApiRequest {
  method: string;
  /** With the query. */
  path: string;
  authorization?: string;
  body?: unknown;
}

export interface ApiResponse {
  status: number;
  data: unknown;
}

/** Real HTTP to `server/dev/simulation.py`, which takes its time from each request. */
export class ApiConnection {
  requestCount = 0;

  constructor(
    readonly url: string,
    private readonly clock: ClockPort,
  ) {}

  async sendRequest({ method, path, authorization, body }: ApiRequest): Promise<ApiResponse> {
    this.requestCount += 1;
    const content = body === undefined ? '' : JSON.stringify(body);
    const headers = {
      'Content-Type': 'application/json',
      'Content-Length': Buffer.byteLength(content),
      'Simulation-Time': new Date(this.clock.now()).toISOString(),
      ...(authorization && { Authorization: authorization }),
    };
    const request = createHttpRequest(this.url + path, { method, headers }).end(content);
    const [response] = (await once(request, 'response')) as [IncomingMessage];
    const status = response.statusCode ?? 0;
    const text = await readText(response);
    if (status >= 500) throw new Error(`${method} ${path} returned ${status}: ${text}`);
    return { status, data: text ? JSON.parse(text) : null };
  }

  /** Calls a route that only the development server has. */
  async callDevRoute<T>(path: string, body: object): Promise<T> {
    const { status, data } = await this.sendRequest({ method: 'POST', path, body });
    if (status >= 400) throw new Error(`${path} returned ${status}: ${JSON.stringify(data)}`);
    return data as T;
  }
}
