import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { Socket } from 'node:net';
import path from 'node:path';
import type { Duplex } from 'node:stream';

import express, { type RequestHandler } from 'express';
import { createProxyServer } from 'http-proxy-3';
import { WebSocketServer } from 'ws';

import { COMMAND_SOCKET_PATH, getPort, getStackUrls } from '../addresses';
import { DEV_DIRECTORY, type StackSettings } from './settings';

/** Serves the web bundle of the development entry point. */
export interface BundleSource {
  handleRequest: RequestHandler;
  handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void;
}

export function createExpoProxy(expoUrl: string): BundleSource {
  const proxy = createProxyServer({ target: expoUrl });
  proxy.on('error', (error, _request, response) => {
    if (response instanceof Socket || response.headersSent) response.destroy();
    else response.writeHead(502).end(`Expo is not responding: ${error.message}`);
  });
  return {
    handleRequest: (request, response) => proxy.web(request, response),
    handleUpgrade: (request, socket, head) => proxy.ws(request, socket, head),
  };
}

export function createStaticSource(exportDirectory: string): BundleSource {
  return {
    handleRequest: express
      .Router()
      .use(express.static(exportDirectory))
      .use((_request, response) => response.sendFile('index.html', { root: exportDirectory })),
    handleUpgrade: (_request, socket) => socket.destroy(),
  };
}

/** Passes each message on to every other client: the panel's commands, and the apps' replies. */
function createCommandRelay(): WebSocketServer {
  const relay = new WebSocketServer({ noServer: true });
  relay.on('connection', (sender) => {
    sender.on('error', () => sender.terminate());
    sender.on('message', (message) => {
      for (const client of relay.clients) if (client !== sender) client.send(String(message));
    });
  });
  return relay;
}

/** Serves one bundle on two origins, so that each client type has its own storage and session. */
export async function startAppServers(
  { host, basePort }: StackSettings,
  bundleSource: BundleSource,
): Promise<void> {
  const relay = createCommandRelay();
  for (const clientType of ['phone', 'web'] as const) {
    const server = express()
      .get('/dev/settings', (request, response) => {
        response.json({ clientType, urls: getStackUrls(request.hostname, basePort) });
      })
      .use('/dev', express.static(path.join(DEV_DIRECTORY, 'panel')))
      .use(bundleSource.handleRequest)
      .listen(getPort(basePort, clientType), host);
    server.on('upgrade', (request, socket, head) => {
      if (request.url === COMMAND_SOCKET_PATH) {
        relay.handleUpgrade(request, socket, head, (client) => relay.emit('connection', client));
      } else {
        bundleSource.handleUpgrade(request, socket, head);
      }
    });
    await once(server, 'listening');
  }
}
