import { AppError } from '@regnal/core/errors';
import {
  type AppleMusicRequest,
  type AppleMusicResponse,
  type AppleMusicTransport,
  type ClockPort,
  systemClock,
} from '@regnal/core/ports';
import { prettifyError, ZodError } from 'zod';

import { createControl, LIBRARY_METHODS, type LibraryControl } from './control';
import { MockLibrary } from './mock-library';
import type { FaultEffect, LibraryOptions } from './schemas';
import { DEFAULT_USER_TOKEN, MockError } from './types';
import { createErrorResponse, findRoute, type Route, type RouteContext } from './web-api-routes';

const IN_PROCESS_ORIGIN = 'https://artwork.invalid';

function callRoute(route: Route, context: RouteContext): AppleMusicResponse {
  try {
    return route.respond(context);
  } catch (error) {
    if (error instanceof ZodError) return createErrorResponse(400, prettifyError(error));
    if (error instanceof MockError) return createErrorResponse(404, error.message);
    throw error;
  }
}

function callRouteWithFault(
  route: Route,
  context: RouteContext,
  effect: FaultEffect | undefined,
): AppleMusicResponse | null {
  switch (effect?.type) {
    case 'status':
      return createErrorResponse(effect.status, 'Injected fault.');
    case 'emptyResponse':
      return { status: 200, body: { data: [], meta: { total: 0 } } };
    case 'disconnect':
      return null;
    case 'lostResponse':
      callRoute(route, context);
      return null;
    case 'deleteSong':
      context.library.deleteSong(effect.libraryId);
      break;
    case 'addSong':
      context.library.addSong(effect.song);
      break;
  }
  return callRoute(route, context);
}

/** The mock without a socket: one library per Music-User-Token. `server.ts` puts it on HTTP. */
export class MockAppleMusic {
  private readonly libraries = new Map<string, MockLibrary>();

  constructor(private readonly clock: ClockPort = systemClock) {}

  /** Replaces the library of `userToken`, if it has one. */
  createLibrary(options: LibraryOptions = {}, userToken = DEFAULT_USER_TOKEN): MockLibrary {
    const library = new MockLibrary(this.clock, options);
    this.libraries.set(userToken, library);
    return library;
  }

  getLibrary(userToken = DEFAULT_USER_TOKEN): MockLibrary {
    const library = this.libraries.get(userToken);
    if (!library) throw new MockError('notFound', `No library has the user token ${userToken}.`);
    return library;
  }

  createTransport(userToken = DEFAULT_USER_TOKEN): AppleMusicTransport {
    return async (request) => {
      const response = await this.handleRequest(userToken, request, IN_PROCESS_ORIGIN);
      if (!response) throw new AppError('network_unavailable', `No response to ${request.path}.`);
      return response;
    };
  }

  createControl(userToken = DEFAULT_USER_TOKEN): LibraryControl {
    return createControl(async (name, parameters) => this.callMethod(userToken, name, parameters));
  }

  /** Serves a Web API request. Resolves to null if the connection should drop with no response. */
  async handleRequest(
    userToken: string,
    request: AppleMusicRequest,
    origin: string,
  ): Promise<AppleMusicResponse | null> {
    const library = this.libraries.get(userToken);
    if (!library) return createErrorResponse(403, 'Unknown Music-User-Token.');
    const route = findRoute(request);
    if (!route) return createErrorResponse(404, `No route for ${request.method} ${request.path}.`);

    const url = new URL(request.path, origin);
    const offset =
      route.operation === 'listSongs' ? Number(url.searchParams.get('offset')) : undefined;
    const effect = library.recordRequest(route.operation, offset);
    const { authorization, latencyMs } = library.getSettings();
    if (authorization === 'denied' || authorization === 'restricted') {
      return createErrorResponse(403, `Authorization is ${authorization}.`);
    }
    if (!library.consumeQuota()) return createErrorResponse(429, 'API capacity exceeded.');

    const delayMs = latencyMs + (effect?.type === 'delay' ? effect.delayMs : 0);
    if (delayMs > 0) await new Promise<void>((resolve) => this.clock.startTimer(delayMs, resolve));
    return callRouteWithFault(route, { library, url, body: request.body }, effect);
  }

  /** Runs a method of `LibraryControl`. */
  callMethod(userToken: string, name: string, parameters: unknown[]): unknown {
    try {
      if (name === 'resetLibrary') {
        this.createLibrary(parameters[0] as LibraryOptions | undefined, userToken);
        return undefined;
      }
      const method = LIBRARY_METHODS.find((candidate) => candidate === name);
      if (!method) throw new MockError('notFound', `${name} is not a control method.`);
      const library = this.getLibrary(userToken);
      return Reflect.apply(library[method], library, parameters);
    } catch (error) {
      throw error instanceof ZodError
        ? new MockError('invalidRequest', prettifyError(error))
        : error;
    }
  }
}
