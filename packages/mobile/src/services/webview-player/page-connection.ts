import { AppError } from '@regnal/core/errors';
import type { ClockPort } from '@regnal/core/ports';
import { createStore } from 'zustand/vanilla';

import { withTimeout } from '../with-timeout';
import {
  type HostMethods,
  hostMethods,
  type PageMethods,
  pageMethods,
  READY_MESSAGE,
} from './bridge-protocol';
import { hasSameOrigin } from './page-origins';
import { RpcEndpoint, type RpcHandlers, type RpcInput, type RpcOutput } from './rpc-endpoint';

const LOAD_TIMEOUT_MS = 20_000;
/** Above the page's own timeouts, so that it expires only if the page is unresponsive. */
const CALL_TIMEOUT_MS = 90_000;

type HostEndpoint = RpcEndpoint<HostMethods, PageMethods>;

/** The page reloaded, crashed or was closed before it answered. */
class PageUnloadedError extends AppError {
  constructor() {
    super('network_unavailable', 'The player page unloaded');
  }
}

export interface WebViewState {
  /** The React key of the WebView, or null while none is needed. */
  webViewKey: number | null;
  isAuthorizing: boolean;
}

export interface PageConnectionOptions {
  pageUrl: string;
  clock: ClockPort;
  logError(error: unknown): void;
}

/** The owner of the page: the `MusicPort` of the signed-in session. */
export interface PageClient {
  handlers: RpcHandlers<HostMethods>;
  /** The page's queue is gone. */
  onUnload(): void;
}

/** Tracks the player page through loads, redirects and crashes. A call opens it if necessary. */
export class PageConnection {
  readonly store = createStore<WebViewState>(() => ({ webViewKey: null, isAuthorizing: false }));
  client: PageClient | null = null;

  private endpoint: HostEndpoint | null = null;
  private isOnOtherOrigin = false;
  private webViewCount = 0;
  private readonly waitingCalls = new Set<{
    resolve(endpoint: HostEndpoint): void;
    reject(error: Error): void;
  }>();

  constructor(readonly options: PageConnectionOptions) {}

  get isConnected(): boolean {
    return this.endpoint !== null;
  }

  async call<Name extends keyof PageMethods>(
    method: Name,
    input: RpcInput<PageMethods[Name]>,
  ): Promise<RpcOutput<PageMethods[Name]>> {
    const endpoint = await this.waitForPage();
    return this.closePageOnTimeout(CALL_TIMEOUT_MS, endpoint.call(method, input));
  }

  /** Shows the WebView until MusicKit answers, Apple redirects back, or the listener cancels. */
  async showAuthorization(): Promise<void> {
    const endpoint = await this.waitForPage();
    this.store.setState({ isAuthorizing: true });
    try {
      await endpoint.call('requestAuthorization', undefined);
    } catch (error) {
      if (!(error instanceof PageUnloadedError)) throw error;
    } finally {
      this.store.setState({ isAuthorizing: false });
    }
  }

  /** `postMessage` replies to the WebView that sent `message`. */
  receiveMessage(message: string, sourceUrl: string, postMessage: (message: string) => void): void {
    // Apple's pages can post messages too.
    if (!this.client || !hasSameOrigin(sourceUrl, this.options.pageUrl)) return;
    try {
      if (message === READY_MESSAGE) this.connect(this.client, postMessage);
      else this.endpoint?.receiveMessage(message);
    } catch (error) {
      this.options.logError(error);
    }
  }

  recordNavigation(url: string): void {
    if (hasSameOrigin(url, this.options.pageUrl)) return;
    if (this.store.getState().isAuthorizing) this.isOnOtherOrigin = true;
    else this.closePage();
  }

  /** Removes the WebView. The next call creates another, as Android requires after a crash. */
  closePage(): void {
    this.store.setState({ webViewKey: null });
    this.disconnect();
    this.waitingCalls.forEach((call) => call.reject(new PageUnloadedError()));
    this.waitingCalls.clear();
  }

  private connect(client: PageClient, postMessage: (message: string) => void): void {
    if (this.store.getState().webViewKey === null) return;
    this.disconnect();
    const endpoint = new RpcEndpoint({
      localMethods: hostMethods,
      remoteMethods: pageMethods,
      handlers: client.handlers,
      postMessage: (message) => {
        if (!this.isOnOtherOrigin) postMessage(message);
      },
    });
    this.endpoint = endpoint;
    this.waitingCalls.forEach((call) => call.resolve(endpoint));
    this.waitingCalls.clear();
  }

  private disconnect(): void {
    const { endpoint } = this;
    this.endpoint = null;
    this.isOnOtherOrigin = false;
    if (!endpoint) return;
    endpoint.close(new PageUnloadedError());
    this.client?.onUnload();
  }

  private async waitForPage(): Promise<HostEndpoint> {
    if (this.endpoint && !this.isOnOtherOrigin) return this.endpoint;
    const connection = new Promise<HostEndpoint>((resolve, reject) =>
      this.waitingCalls.add({ resolve, reject }),
    );
    // Apple's sign-in has replaced the page, and its duration is unbounded: no timeout applies.
    if (this.isOnOtherOrigin) return connection;
    if (this.store.getState().webViewKey === null) {
      this.store.setState({ webViewKey: ++this.webViewCount });
    }
    return this.closePageOnTimeout(LOAD_TIMEOUT_MS, connection);
  }

  private closePageOnTimeout<T>(timeoutMs: number, promise: Promise<T>): Promise<T> {
    return withTimeout(this.options.clock, timeoutMs, promise, () => {
      if (!this.store.getState().isAuthorizing) this.closePage();
      return new AppError(
        'network_unavailable',
        `The player page did not respond within ${timeoutMs} ms`,
      );
    });
  }
}
