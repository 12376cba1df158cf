import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import type { AppleMusicRequest } from '@regnal/core/ports';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';

import { drawArtwork } from './artwork';
import { MockAppleMusic } from './mock-apple-music';
import type { LibraryOptions } from './schemas';
import { MockError } from './types';
import { createErrorResponse } from './web-api-routes';

/** Enough for `resetLibrary` with the largest list of songs. */
const MAX_BODY_SIZE = '100mb';

interface PageLink {
  label: string;
  url: string;
}

export interface MockServerOptions {
  /** Default: 127.0.0.1. */
  host?: string;
  /** Default: any free port. */
  port?: number;
  /** The library of `DEFAULT_USER_TOKEN`. */
  defaultLibrary?: LibraryOptions;
  /** Other development pages, for the control page to link to. */
  links?: PageLink[];
}

export interface MockServer {
  /** Also the address of the control page. */
  url: string;
  mock: MockAppleMusic;
  close(): Promise<void>;
}

const allowCrossOrigin: RequestHandler = (request, response, next) => {
  response.set('Access-Control-Allow-Origin', '*');
  if (request.method !== 'OPTIONS') return next();
  response.set({
    'Access-Control-Allow-Headers': 'Authorization, Content-Type, Music-User-Token',
    'Access-Control-Allow-Methods': 'GET, POST, PUT, DELETE',
    'Access-Control-Max-Age': '7200',
  });
  response.sendStatus(204);
};

const sendMockError: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof MockError)) return next(error);
  const { code, message } = error;
  response.status(code === 'notFound' ? 404 : 400).json({ code, message });
};

function createWebApiHandler(mock: MockAppleMusic): RequestHandler {
  return async (request, response) => {
    const userToken = request.get('Music-User-Token') ?? '';
    const method = request.method as AppleMusicRequest['method'];
    const apiRequest = { method, path: request.originalUrl, body: request.body };
    const result = request.get('Authorization')?.startsWith('Bearer ')
      ? await mock.handleRequest(userToken, apiRequest, `http://${request.host}`)
      : createErrorResponse(401, 'The Authorization header has no developer token.');
    if (result) response.status(result.status).json(result.body);
    else response.destroy();
  };
}

function createApp(mock: MockAppleMusic, links: PageLink[]): Express {
  return express()
    .disable('etag')
    .use(allowCrossOrigin)
    .use(express.json({ limit: MAX_BODY_SIZE }))
    .use('/v1', createWebApiHandler(mock))
    .post('/control/:userToken/:methodName', ({ params, body }, response) => {
      if (!Array.isArray(body)) {
        throw new MockError('invalidRequest', 'The body must be a JSON array of parameters.');
      }
      response.json({ result: mock.callMethod(params.userToken, params.methodName, body) });
    })
    .get(/^\/artwork\/(?<seed>\d+)\/(?<size>\d+)x\d+\.svg$/, ({ params }, response) => {
      response.set({ 'Content-Type': 'image/svg+xml', 'Cache-Control': 'max-age=86400' });
      response.end(drawArtwork(Number(params.seed), Number(params.size)));
    })
    .get('/links', (_request, response) => response.json(links))
    .use(express.static(path.join(__dirname, 'control-page')))
    .use(sendMockError);
}

export async function startMockServer({
  host = '127.0.0.1',
  port = 0,
  defaultLibrary,
  links = [],
}: MockServerOptions = {}): Promise<MockServer> {
  const mock = new MockAppleMusic();
  mock.createLibrary(defaultLibrary);
  const server = createApp(mock, links).listen(port, host);
  await once(server, 'listening');

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    mock,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
