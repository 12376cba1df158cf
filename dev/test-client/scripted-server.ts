import type { Account, ErrorCode, State } from '@regnal/core/api';
import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

export interface RecordedRequest {
  /** The method and path, such as `PUT /reign`. */
  route: string;
  body: Record<string, unknown>;
  byteCount: number;
}

/**
 * Records requests, and answers them with what a test scripts. It holds none of the server's
 * rules; tests of those run against the real server.
 */
export class ScriptedServer {
  readonly requests: RecordedRequest[] = [];
  isReachable = true;
  account: Account = {
    id: 'user-1',
    email: 'listener@example.com',
    hasAppleSignIn: false,
    isUnlocked: true,
    unlockedAt: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    firstReignStartedAt: null,
  };
  private readonly refusals = new Map<string, { status: number; code: ErrorCode }>();
  private readonly responses = new Map<string, unknown>();
  private nextState: Partial<State> = {};
  private reign: State['reign'] = null;
  private cursor = 0;

  /** The next `GET /state` returns `state`. */
  queueState(state: Partial<State>): void {
    this.nextState = state;
  }

  refuseRoute(route: string, status: number, code: ErrorCode): void {
    this.refusals.set(route, { status, code });
  }

  clearRefusals(): void {
    this.refusals.clear();
  }

  setResponse(route: string, data: unknown): void {
    this.responses.set(route, data);
  }

  listRequests(route: string): RecordedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  /** Returns the stored reign with no changes, as a base for `queueState`. */
  getReign(): NonNullable<State['reign']> {
    if (!this.reign) throw new Error('No reign has been uploaded.');
    return this.reign;
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const route = `${config.method?.toUpperCase()} ${new URL(config.url ?? '').pathname}`;
    const text = String(config.data ?? '{}');
    const request = { route, body: JSON.parse(text), byteCount: text.length };
    this.requests.push(request);

    const refusal = this.refusals.get(route);
    if (!refusal) {
      return buildResponse(config, 200, this.responses.get(route) ?? this.handleRequest(request));
    }
    const response = buildResponse(config, refusal.status, { code: refusal.code, detail: '' });
    throw new AxiosError(refusal.code, 'ERR_BAD_REQUEST', config, null, response);
  };

  private handleRequest({ route, body }: RecordedRequest): unknown {
    if (route === 'GET /state') return this.takeState();
    if (route === 'POST /auth/verify') return { token: 'token', account: this.account };
    if (route !== 'PUT /reign') return body;
    this.storeReign(String(body.id), Number(body.number));
    this.cursor += 1;
    return { reignId: body.id, cursor: this.cursor, hasRemoteChanges: false };
  }

  private takeState(): State {
    const { account, cursor, reign, nextState } = this;
    this.nextState = {};
    if (nextState.reign) this.storeReign(nextState.reign.id, nextState.reign.number);
    const rows = { sentences: [], pardons: [], warrants: [], devices: [], pastReigns: [] };
    return { account, cursor, reign, ...rows, ...nextState };
  }

  private storeReign(id: string, number: number): void {
    this.reign = {
      id,
      number,
      startedAt: this.account.createdAt,
      endedAt: null,
      baseOrder: null,
      consumedEntryIds: [],
      insertedEntries: [],
      unavailableLibraryIds: null,
      playback: null,
    };
  }
}

function buildResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
): AxiosResponse {
  return { config, status, statusText: '', headers: {}, data };
}
