import { CoalescedTask } from '../async';
import type { PlatformPorts, Unsubscribe } from '../ports';
import type { ClientServices } from './client-services';

/** Runs the services' background work on launch, foreground, reconnection and access changes. */
export class ClientLifecycle {
  private readonly subscriptions: Unsubscribe[] = [];
  private readonly libraryTask = new CoalescedTask(() => this.checkLibrary());
  private isOnline = true;
  private hasLibraryCheckStarted = false;

  constructor(
    private readonly services: ClientServices,
    private readonly ports: Pick<PlatformPorts, 'clientType' | 'device'>,
    private readonly logError: (error: unknown) => void,
  ) {}

  /** Call once the stored state has loaded. */
  start(): void {
    const { account, purchases, musicAccess, reign, library, playlists, sync } = this.services;
    const { device } = this.ports;
    purchases?.start();
    this.runInBackground(playlists.start());
    this.subscriptions.push(
      musicAccess.watchSubscription(this.logError),
      musicAccess.store.subscribe(() => this.handleAccessChange()),
      reign.store.subscribe(() => sync.scheduleSend()),
      library.store.subscribe((state, previous) => {
        if (state.lastScan !== previous.lastScan) this.requestLibraryCheck();
      }),
      account.store.subscribe((state, previous) => {
        if (state.account.isUnlocked !== previous.account.isUnlocked) this.handleUnlockChange();
      }),
      device.subscribeToConnectivity((isOnline) => this.handleConnectivityChange(isOnline)),
      device.subscribeToForeground((isForeground) => {
        if (isForeground) this.catchUp();
        else this.runInBackground(this.saveProgress());
      }),
    );
    this.catchUp();
  }

  stop(): void {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
  }

  handlePull(): void {
    this.services.ratings.writeRatings();
    // The first import waits for the server's state, so that a second phone continues the reign.
    if (!this.hasLibraryCheckStarted) this.requestLibraryCheck();
  }

  async saveProgress(): Promise<void> {
    await this.services.playback.saveProgress();
    await this.services.sync.sendChanges();
  }

  private catchUp(): void {
    const { purchases, musicAccess, playback, sync, liveUpdates } = this.services;
    this.runInBackground(playback.refresh());
    this.runInBackground(musicAccess.checkAccess().then(() => this.resumeMusicRequests()));
    if (!this.isOnline) return;
    liveUpdates.connect();
    void sync.syncNow();
    purchases?.resumePurchases();
  }

  private resumeMusicRequests(): void {
    const { nowPlaying, ratings, playlists } = this.services;
    if (!this.isOnline) return;
    void nowPlaying.loadSong();
    ratings.writeRatings();
    void playlists.reconcile();
    this.requestLibraryCheck();
  }

  private handleAccessChange(): void {
    this.runInBackground(this.services.playback.handleSubscriptionChange());
    if (this.services.musicAccess.status === 'granted') this.resumeMusicRequests();
  }

  private handleUnlockChange(): void {
    const { account, playback, sync } = this.services;
    if (account.getAccount().isUnlocked) void sync.sendChanges();
    else if (this.ports.clientType === 'web') this.runInBackground(playback.pause());
  }

  private handleConnectivityChange(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    const { playback, sync, liveUpdates } = this.services;
    this.isOnline = isOnline;
    sync.setOnline(isOnline);
    this.runInBackground(playback.handleConnectivityChange(isOnline));
    if (isOnline) this.catchUp();
    else liveUpdates.disconnect();
  }

  private requestLibraryCheck(): void {
    this.runInBackground(this.libraryTask.run());
  }

  private async checkLibrary(): Promise<void> {
    const { musicAccess, library, sentenceChecker, sync } = this.services;
    const isReady =
      this.ports.clientType === 'phone' &&
      this.isOnline &&
      musicAccess.status === 'granted' &&
      sync.store.getState().hasServerState;
    if (!isReady) return;
    this.hasLibraryCheckStarted = true;
    // A scan can take minutes, and the next check of the sentences must not wait for it.
    this.runInBackground(library.scanIfDue());
    await sentenceChecker.checkSentences();
  }

  private runInBackground(task: Promise<void> | void): void {
    Promise.resolve(task).catch(this.logError);
  }
}
