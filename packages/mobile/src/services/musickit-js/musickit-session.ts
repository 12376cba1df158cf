import { TaskQueue } from '@regnal/core/async';
import { AppError } from '@regnal/core/errors';
import type { MusicAuthorization } from '@regnal/core/ports';

import { withTimeout } from '../with-timeout';
import type { DeveloperTokenCache } from './developer-token-cache';
import type { MusicKitEnvironment } from './musickit-environment';
import { getMusicKitErrorCode, type MusicKitGlobal, type MusicKitInstance } from './musickit-types';

const CONFIGURATION_TIMEOUT_MS = 20_000;
/** Long enough to sign in to Apple with a second factor. */
const AUTHORIZATION_TIMEOUT_MS = 10 * 60_000;

export interface ConfiguredMusicKit {
  musicKit: MusicKitGlobal;
  music: MusicKitInstance;
  developerToken: string;
}

/** Loads and configures MusicKit JS on first use, and manages the listener's authorization. */
export class MusicKitSession {
  private readonly configurationQueue = new TaskQueue();
  private configured: ConfiguredMusicKit | null = null;

  constructor(
    private readonly environment: MusicKitEnvironment,
    private readonly developerTokens: DeveloperTokenCache,
  ) {}

  /** Never interrupts playback, so the instance may hold an expired developer token. */
  async getInstance(): Promise<MusicKitInstance> {
    return (this.configured ?? (await this.configure())).music;
  }

  /** Applies the current developer token. A new token resets the player: call it between songs. */
  configure(): Promise<ConfiguredMusicKit> {
    return this.configurationQueue.run(async () => {
      this.configured = await withTimeout(
        this.environment.clock,
        CONFIGURATION_TIMEOUT_MS,
        this.applyDeveloperToken(),
        () => new AppError('network_unavailable', 'Configuring MusicKit JS timed out'),
      );
      return this.configured;
    });
  }

  async getAuthorization(): Promise<MusicAuthorization> {
    const music = await this.getInstance();
    return music.isAuthorized ? 'authorized' : 'notDetermined';
  }

  /** A listener who declines or closes the popup can be asked again, so `denied` never occurs. */
  async requestAuthorization(): Promise<MusicAuthorization> {
    if ((await this.getAuthorization()) === 'authorized') return 'authorized';
    const { music } = await this.configure();
    try {
      await this.showAuthorizationPopup(music);
    } catch (error) {
      if (error instanceof AppError) throw error;
      if (getMusicKitErrorCode(error) !== 'AUTHORIZATION_ERROR') {
        throw new AppError('music_request_failed', 'authorize() failed', { cause: error });
      }
    }
    return this.getAuthorization();
  }

  async deleteUserToken(): Promise<void> {
    const music = await this.getInstance();
    if (music.isAuthorized) await music.unauthorize();
  }

  private async applyDeveloperToken(): Promise<ConfiguredMusicKit> {
    const [musicKit, developerToken] = await Promise.all([
      this.environment.loadMusicKit(),
      this.developerTokens.getToken(),
    ]);
    if (this.configured?.developerToken === developerToken) return this.configured;
    try {
      const music = await musicKit.configure({
        developerToken,
        app: { name: 'Regnal' },
        suppressErrorDialog: true,
      });
      music.autoplayEnabled = false;
      return { musicKit, music, developerToken };
    } catch (error) {
      throw new AppError('music_request_failed', 'MusicKit.configure() failed', { cause: error });
    }
  }

  private async showAuthorizationPopup(music: MusicKitInstance): Promise<void> {
    let unsubscribe = () => {};
    const authorization = new Promise((resolve, reject) => {
      unsubscribe = this.environment.subscribeToBlockedPopup(() =>
        reject(new AppError('popup_blocked', 'The browser blocked the authorization popup')),
      );
      music.authorize().then(resolve, reject);
    });
    await withTimeout(
      this.environment.clock,
      AUTHORIZATION_TIMEOUT_MS,
      authorization,
      () => new AppError('music_unauthorized', 'authorize() timed out'),
    ).finally(unsubscribe);
  }
}
