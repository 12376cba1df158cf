import type {
  AppleMusicTransport,
  ClockPort,
  MusicAuthorization,
  MusicPort,
  MusicSubscription,
  PlaylistPort,
  Unsubscribe,
} from '@regnal/core';
import { AppError } from '@regnal/core/errors';

import { createPlaylistPort, type LibraryControl, type LibrarySettings } from '../mock-apple-music';
import { FakePlayer, type PlayerSong } from './fake-player';
import { ListenerSet } from './listener-set';

export interface FakeMusicOptions {
  clock: ClockPort;
  /** `control` and `transport` reach one mock library, in-process or over HTTP. */
  control: LibraryControl;
  transport: AppleMusicTransport;
  /** Defaults to online. */
  device?: { readonly isOnline: boolean };
  /** True only for an iPhone. Defaults to true. */
  hasPlaylists?: boolean;
  /** Whether this device has answered Apple's prompt before. Defaults to false. */
  hasRequestedAccess?: boolean;
  onRequestAccess?(): void;
}

function getSubscription({ canPlay, isSyncLibraryEnabled }: LibrarySettings): MusicSubscription {
  return { canPlay, isSyncLibraryEnabled };
}

/** Apple Music on one device, over a mock library. */
export class FakeMusic implements MusicPort {
  readonly player: FakePlayer;
  readonly playlists: PlaylistPort | null;
  private readonly subscriptionListeners = new ListenerSet<MusicSubscription>();
  private settings: LibrarySettings | null = null;
  private hasRequestedAccess: boolean;
  private cancelPolling: Unsubscribe | null = null;

  constructor(private readonly options: FakeMusicOptions) {
    const { clock, device, hasPlaylists = true, hasRequestedAccess = false } = options;
    this.hasRequestedAccess = hasRequestedAccess;
    this.playlists = hasPlaylists ? this.createPlaylists() : null;
    this.player = new FakePlayer({ clock, device, findSongs: (ids) => this.findSongs(ids) });
    this.player.getFailureReason = () => {
      if (this.settings?.canPlay === false) return 'subscription';
      return this.settings?.playerFault === 'failed' ? 'failed' : null;
    };
  }

  async getAuthorization(): Promise<MusicAuthorization> {
    return this.hasRequestedAccess ? (await this.refreshSettings()).authorization : 'notDetermined';
  }

  async requestAuthorization(): Promise<MusicAuthorization> {
    this.hasRequestedAccess = true;
    this.options.onRequestAccess?.();
    if ((await this.getAuthorization()) === 'notDetermined') {
      await this.options.control.updateSettings({ authorization: 'authorized' });
    }
    return this.getAuthorization();
  }

  async getSubscription(): Promise<MusicSubscription> {
    this.assertOnline('network_unavailable');
    return getSubscription(await this.refreshSettings());
  }

  subscribeToSubscription(listener: (subscription: MusicSubscription) => void): Unsubscribe {
    return this.subscriptionListeners.subscribe(listener);
  }

  async listDownloadedLibraryIds(): Promise<string[]> {
    return (await this.refreshSettings()).downloadedLibraryIds;
  }

  readonly sendRequest: AppleMusicTransport = async (request) => {
    this.assertOnline('network_unavailable');
    return this.options.transport(request);
  };

  async dispose(): Promise<void> {
    this.cancelPolling?.();
    this.subscriptionListeners.clear();
    await this.player.stop();
  }

  /** Reads the library's settings, applies them to the player and announces a subscription change. */
  async refreshSettings(): Promise<LibrarySettings> {
    const settings = await this.options.control.getSettings();
    const previous = this.settings;
    this.settings = settings;
    if (settings.playerFault !== (previous?.playerFault ?? 'none')) {
      this.player.isPreparationStalled = settings.playerFault === 'hang';
    }
    if (
      previous &&
      (previous.canPlay !== settings.canPlay ||
        previous.isSyncLibraryEnabled !== settings.isSyncLibraryEnabled)
    ) {
      this.subscriptionListeners.emit(getSubscription(settings));
    }
    return settings;
  }

  /** Calls `refreshSettings` every `intervalMs` until `dispose`. */
  pollSettings(intervalMs: number, onError: (error: unknown) => void): void {
    this.cancelPolling = this.options.clock.startTimer(intervalMs, () => {
      this.refreshSettings().catch(onError);
      this.pollSettings(intervalMs, onError);
    });
  }

  private async findSongs(libraryIds: readonly string[]): Promise<PlayerSong[]> {
    const [settings, songs] = await Promise.all([
      this.refreshSettings(),
      this.options.control.getSongs(libraryIds),
    ]);
    const downloadedIds = new Set(settings.downloadedLibraryIds);
    return songs.map((song) => ({ ...song, isDownloaded: downloadedIds.has(song.libraryId) }));
  }

  private createPlaylists(): PlaylistPort {
    const playlists = createPlaylistPort(this.options.control);
    const requireNetwork =
      <Args extends unknown[], Result>(method: (...args: Args) => Promise<Result>) =>
      async (...args: Args): Promise<Result> => {
        this.assertOnline('playlist_update_failed');
        return method(...args);
      };
    return {
      findPlaylistIds: requireNetwork(playlists.findPlaylistIds),
      createPlaylist: requireNetwork(playlists.createPlaylist),
      addSongs: requireNetwork(playlists.addSongs),
      removeSongs: requireNetwork(playlists.removeSongs),
    };
  }

  private assertOnline(code: 'network_unavailable' | 'playlist_update_failed'): void {
    if (this.options.device?.isOnline === false) throw new AppError(code, 'The device is offline');
  }
}
