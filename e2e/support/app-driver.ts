import { expect, type Locator, type Page } from '@playwright/test';
import type { ClientType } from '@regnal/core';
import type { MockSong } from '@regnal/dev/mock-apple-music';

import type { TestAccount, TestLibrary } from './test-account';

const SWIPE_DISTANCE = 160;

type TabName = 'Playing' | 'Register' | 'Stats' | 'Settings';
type SentenceTabName = 'Awaiting' | 'Struck' | 'Spared';

/** Operates the app on one device, through what a listener sees. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly clientType: ClientType,
    private readonly library: TestLibrary,
  ) {}

  get songTitle(): Locator {
    return this.page.getByTestId('song-title');
  }

  get counter(): Locator {
    return this.page.getByTestId('reign-counter');
  }

  get dialog(): Locator {
    return this.page.getByRole('dialog');
  }

  getButton(name: string | RegExp, scope: Locator | Page = this.page): Locator {
    return scope.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** A row's label is its title, artist, album in a wide window, state, date and pending mark. */
  getSentenceRow(song: MockSong, stateAndDate: string): Locator {
    const subtitle = this.clientType === 'web' ? `${song.artist} · ${song.album}` : song.artist;
    return this.getButton(`${song.title}, ${subtitle}, ${stateAndDate}`);
  }

  // Session

  async signIn(account: TestAccount): Promise<void> {
    await this.openSignInLink(await account.requestSignInLink(this.clientType));
  }

  async openSignInLink(link: string): Promise<void> {
    await this.page.goto(link);
    await this.getButton(/^Sign in( to this browser)?$/).click();
  }

  async signOut(): Promise<void> {
    await this.openTab('Settings');
    await this.getButton('Sign out').click();
    await this.getButton(/^Sign out/, this.dialog).click();
    await expect(this.getButton('Email me a sign-in link')).toBeVisible();
  }

  async allowMusicAccess(): Promise<void> {
    await this.getButton('Connect Apple Music').click();
  }

  async waitUntilReady(): Promise<void> {
    await expect(this.getButton('Pardon').or(this.getButton('Remove pardon'))).toBeVisible();
  }

  async openTab(name: TabName): Promise<void> {
    const navigation = this.page.getByRole('navigation', { name: 'Main' });
    await navigation.getByRole(this.clientType === 'web' ? 'link' : 'tab', { name }).click();
  }

  async openSentenceList(state: SentenceTabName = 'Awaiting'): Promise<void> {
    await this.openTab('Register');
    await this.page.getByRole('tab', { name: state }).click();
  }

  // Playback

  /** Identifies the song on screen. Titles are unique in a generated library. */
  async getCurrentSong(): Promise<MockSong> {
    await this.waitUntilReady();
    const title = (await this.songTitle.textContent()) ?? '';
    const songs = await this.library.listSongs({ query: title });
    const song = songs.find((candidate) => candidate.title === title);
    if (!song) throw new Error(`The library has no song with the title "${title}"`);
    return song;
  }

  async play(): Promise<void> {
    await this.getButton('Play').click();
    await expect(this.getButton('Pause')).toBeVisible();
    // The button changes while the song is still loading.
    await expect
      .poll(() => this.page.evaluate(() => window.simulator.player.getState()))
      .toMatchObject({ status: 'playing' });
  }

  /** Skips `count` songs, and returns them in order. */
  async skipSongs(count: number): Promise<MockSong[]> {
    const songs: MockSong[] = [];
    while (songs.length < count) {
      songs.push(await this.runUntilSongChanges(() => this.getButton('Skip').click()));
    }
    return songs;
  }

  // Sentences and pardons

  /** Presses the artwork until the returned function is called. */
  async startLongPress(): Promise<() => Promise<void>> {
    await this.page.getByRole('img', { name: /^Artwork for/ }).hover();
    await this.page.mouse.down();
    return () => this.page.mouse.up();
  }

  async requestSentence(): Promise<void> {
    if (this.clientType === 'web') return this.getButton('Banish').click();
    const release = await this.startLongPress();
    await expect(this.dialog).toBeVisible();
    await release();
  }

  /** Banishes the current song, and returns it. */
  createSentence(): Promise<MockSong> {
    return this.runUntilSongChanges(async () => {
      await this.requestSentence();
      await this.getButton('Banish', this.dialog).click();
      await expect(this.dialog).toBeHidden();
    });
  }

  async createSentences(count: number): Promise<MockSong[]> {
    const songs: MockSong[] = [];
    while (songs.length < count) songs.push(await this.createSentence());
    return songs;
  }

  /** Pardons the current song, and returns it. */
  async createPardon(): Promise<MockSong> {
    const song = await this.getCurrentSong();
    await this.getButton('Pardon').click();
    await expect(this.getButton('Remove pardon')).toBeVisible();
    return song;
  }

  /** On the Awaiting tab: a swipe on the phone, the row's button in the web client. */
  async revokeSentence(song: MockSong): Promise<void> {
    if (this.clientType === 'web') return this.getButton(`Show mercy to ${song.title}`).click();
    await this.swipeSentenceRow(song);
    await this.getButton('Show mercy').click();
  }

  async swipeSentenceRow(song: MockSong): Promise<void> {
    const row = this.page.getByRole('button', { name: `${song.title}, ${song.artist}, Awaiting` });
    await row.hover();
    const { x, y, width, height } = (await row.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x + width / 2 - SWIPE_DISTANCE, y + height / 2, { steps: 10 });
    await this.page.mouse.up();
  }

  /** On the Awaiting tab. An account's first warrant asks for confirmation. */
  async submitFirstWarrant(): Promise<void> {
    await this.getButton(/^Send warrant · /).click();
    await this.getButton('Send warrant', this.dialog).click();
    await expect(this.dialog).toBeHidden();
  }

  // The simulated device

  /** Force-quits and opens the app. The app gets no background event in which to save. */
  async relaunch(): Promise<void> {
    await this.page.evaluate(() => {
      window.simulator.device.setForeground = () => undefined;
    });
    await this.page.goto('/');
  }

  setAirplaneMode(isOn: boolean): Promise<void> {
    return this.page.evaluate(
      (isAirplaneModeOn) => void window.simulator.store.setState({ isAirplaneModeOn }),
      isOn,
    );
  }

  setLocked(isLocked: boolean): Promise<void> {
    return this.page.evaluate((value) => window.simulator.setLocked(value), isLocked);
  }

  async returnToForeground(): Promise<void> {
    await this.setLocked(true);
    await this.setLocked(false);
  }

  advancePlayback(durationMs: number): Promise<void> {
    return this.page.evaluate((ms) => window.simulator.player.advancePlayback(ms), durationMs);
  }

  finishCurrentSong(): Promise<void> {
    return this.page.evaluate(() => window.simulator.player.finishCurrentItem());
  }

  /** Returns the songs that the player has started since launch. */
  listStartedLibraryIds(): Promise<string[]> {
    return this.page.evaluate(() => window.simulator.player.startedLibraryIds);
  }

  private async runUntilSongChanges(action: () => Promise<void>): Promise<MockSong> {
    const song = await this.getCurrentSong();
    await action();
    await expect(this.songTitle.and(this.page.getByText(song.title, { exact: true }))).toBeHidden();
    return song;
  }
}
