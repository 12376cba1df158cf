import { CoalescedTask } from '../async';
import type { PlatformPorts, Unsubscribe } from '../ports';
import type { ClientServices } from './client-services';

/** Runs the services' background work on launch, foreground, reconnection and access changes. */
export class ClientLifecycle {
  private readonly subscriptions: Unsubscribe[] = [];
  private readonly libraryTask = new CoalescedTask(() => this.checkLibrary());
  private isOnline = true;
  private isStarted = false;
  private hasLibraryCheckStarted = false;

  constructor(
    private readonly services: ClientServices,
    private readonly ports: Pick<PlatformPorts, 'clientType' | 'device'>,
    private readonly logError: (error: unknown) => void,
  ) {}

  /** Call before the first screen, so that playback knows it is offline before the first Play. */
  watchConnectivity(): void {
    this.subscriptions.push(
      this.ports.device.subscribeToConnectivity((isOnline) =>
        this.handleConnectivityChange(isOnline),
      ),
    );
  }

  /** Call once the stored state has loaded. */
  start(): void {
    this.isStarted = true;
    const { account, purchases, musicAccess, reign, library, playlists, repository, sync } =
      this.services;
    const { device } = this.ports;
    purchases?.start();
    this.runInBackground(playlists.start());
    this.subscriptions.push(
      musicAccess.watchSubscription(this.logError),
      musicAccess.store.subscribe(() => this.handleAccessChange()),
      // MusicKit JS has no subscription event, and reports a revoked token as this failure too.
      this.services.playback.store.subscribe(({ notice }, previous) => {
        if (notice === 'subscriptionRequired' && notice !== previous.notice) {
          this.runInBackground(musicAccess.checkAccess());
        }
      }),
      reign.store.subscribe(() => sync.scheduleSend()),
      library.store.subscribe((state, previous) => {
        if (state.lastScan !== previous.lastScan) this.requestLibraryCheck();
      }),
      repository.subscribeToSongs(({ hasNewSentence }) => {
        if (hasNewSentence && this.canCheckLibrary()) {
          this.runInBackground(this.services.sentenceChecker.checkDuplicates());
        }
      }),
      account.store.subscribe((state, previous) => {
        if (state.account.isUnlocked !== previous.account.isUnlocked) this.handleUnlockChange();
      }),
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
    void sync.syncNow();
    if (!this.isOnline) return;
    liveUpdates.connect();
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
    if (!isOnline) liveUpdates.disconnect();
    else if (this.isStarted) this.catchUp();
  }

  private requestLibraryCheck(): void {
    this.runInBackground(this.libraryTask.run());
  }

  private canCheckLibrary(): boolean {
    const { musicAccess, sync } = this.services;
    return (
      this.ports.clientType === 'phone' &&
      this.isOnline &&
      musicAccess.status === 'granted' &&
      sync.store.getState().hasServerState
    );
  }

  private async checkLibrary(): Promise<void> {
    const { library, sentenceChecker } = this.services;
    if (!this.canCheckLibrary()) return;
    this.hasLibraryCheckStarted = true;
    // A scan can take minutes, and the next check of the sentences must not wait for it.
    this.runInBackground(library.scanIfDue());
    await sentenceChecker.checkSentences();
  }

  private runInBackground(task: Promise<void> | void): void {
    Promise.resolve(task).catch(this.logError);
  }
}
