import type { PageConnection } from '@regnal/mobile/src/services/webview-player/page-connection';
import { startPlayerPage } from '@regnal/mobile/src/services/webview-player/player-page';

import type { MusicKitHarness } from './musickit-harness';

/** Runs the real player page in process whenever `page` asks for a WebView. */
export class MockWebView {
  /** Every message that the app posted. */
  readonly postedMessages: string[] = [];
  isPageReachable = true;
  private receiveInPage: ((message: string) => void) | null = null;

  constructor(
    private readonly page: PageConnection,
    private readonly harness: MusicKitHarness,
  ) {
    page.store.subscribe(({ webViewKey }, previous) => {
      if (webViewKey === previous.webViewKey) return;
      if (webViewKey === null) this.unloadPage();
      else if (this.isPageReachable) this.loadPage();
    });
  }

  loadPage(): void {
    this.unloadPage();
    const receiveInPage = startPlayerPage(this.harness.environment, (message) =>
      queueMicrotask(() => {
        if (this.receiveInPage === receiveInPage) {
          this.postToApp(message, this.page.options.pageUrl);
        }
      }),
    );
    this.receiveInPage = receiveInPage;
  }

  navigateTo(url: string): void {
    this.unloadPage();
    this.page.recordNavigation(url);
  }

  /** The page then neither sends nor receives, and the app is not told. */
  unloadPage(): void {
    this.receiveInPage = null;
    void this.harness.musicKit.instance?.stop();
  }

  postToApp(message: string, sourceUrl: string): void {
    this.page.receiveMessage(message, sourceUrl, (reply) => {
      this.postedMessages.push(reply);
      queueMicrotask(() => this.receiveInPage?.(reply));
    });
  }
}
