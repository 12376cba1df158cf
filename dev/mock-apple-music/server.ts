import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import type { AppleMusicRequest } from '@regnal/core/ports';
import { z } from 'zod';

import { drawArtwork } from './artwork';
import { MockAppleMusic } from './mock-apple-music';
import { type LibraryOptions, type SongInput, songInputSchema } from './schemas';
import { MockError } from './types';
import { createErrorResponse } from './web-api-routes';

const CONTROL_PAGE_FILES = new Map([
  ['/', { name: 'index.html', type: 'text/html' }],
  ['/page.css', { name: 'page.css', type: 'text/css' }],
  ['/page.js', { name: 'page.js', type: 'text/javascript' }],
]);

export interface PageLink {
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
  port: number;
  mock: MockAppleMusic;
  close(): Promise<void>;
}

/** Reads a JSON array of `{libraryId, title, artist?, album?, durationMs, isPlayable?}`. */
export async function readLibraryFile(filePath: string): Promise<SongInput[]> {
  const result = z.array(songInputSchema).safeParse(JSON.parse(await readFile(filePath, 'utf8')));
  if (result.success) return result.data;
  const firstIssue = z.prettifyError({ issues: result.error.issues.slice(0, 1) });
  throw new Error(`${filePath} is not a library file: ${firstIssue}`);
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' });
  response.end(status === 204 ? undefined : JSON.stringify(body));
}

async function readJson(request: IncomingMessage): Promise<unknown> {
  const body = await text(request);
  return body === '' ? undefined : JSON.parse(body);
}

async function serveWebApi(
  mock: MockAppleMusic,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { authorization, host, 'music-user-token': userToken } = request.headers;
  const apiRequest = {
    method: request.method as AppleMusicRequest['method'],
    path: request.url ?? '',
    body: await readJson(request),
  };
  const result = authorization?.startsWith('Bearer ')
    ? await mock.handleRequest(String(userToken), apiRequest, `http://${host}`)
    : createErrorResponse(401, 'The Authorization header has no developer token.');
  if (result) sendJson(response, result.status, result.body);
  else response.destroy();
}

async function serveRequest(
  mock: MockAppleMusic,
  links: PageLink[],
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const [pathname = ''] = (request.url ?? '').split('?');
  const [, userToken, methodName] = /^\/control\/([^/]+)\/(\w+)$/.exec(pathname) ?? [];
  const [, artworkSeed, artworkSize] = /^\/artwork\/(\d+)\/(\d+)x\d+\.svg$/.exec(pathname) ?? [];
  const pageFile = CONTROL_PAGE_FILES.get(pathname);

  if (request.method === 'OPTIONS') {
    response.writeHead(204, {
      'Access-Control-Allow-Headers': 'Authorization, Content-Type, Music-User-Token',
      'Access-Control-Allow-Methods': 'GET, POST, PUT, DELETE',
      'Access-Control-Max-Age': '7200',
    });
    response.end();
  } else if (pathname.startsWith('/v1/')) {
    await serveWebApi(mock, request, response);
  } else if (request.method === 'POST' && userToken && methodName) {
    const parameters = z.array(z.unknown()).parse(await readJson(request));
    const result = mock.callMethod(decodeURIComponent(userToken), methodName, parameters);
    sendJson(response, 200, { result });
  } else if (artworkSeed) {
    response.writeHead(200, { 'Content-Type': 'image/svg+xml', 'Cache-Control': 'max-age=86400' });
    response.end(drawArtwork(Number(artworkSeed), Number(artworkSize)));
  } else if (pathname === '/links') {
    sendJson(response, 200, links);
  } else if (pageFile) {
    const content = await readFile(path.join(__dirname, 'control-page', pageFile.name));
    response.writeHead(200, { 'Content-Type': `${pageFile.type}; charset=utf-8` });
    response.end(content);
  } else {
    throw new MockError('notFound', `No route for ${request.method} ${pathname}.`);
  }
}

export async function startMockServer({
  host = '127.0.0.1',
  port = 0,
  defaultLibrary,
  links = [],
}: MockServerOptions = {}): Promise<MockServer> {
  const mock = new MockAppleMusic();
  mock.createLibrary(defaultLibrary);

  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    serveRequest(mock, links, request, response).catch((error: Error) => {
      const code = error instanceof MockError ? error.code : 'invalidRequest';
      sendJson(response, code === 'notFound' ? 404 : 400, { code, message: error.message });
    });
  });
  await once(server.listen(port, host), 'listening');

  const boundPort = (server.address() as AddressInfo).port;
  return {
    url: `http://${host}:${boundPort}`,
    port: boundPort,
    mock,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
