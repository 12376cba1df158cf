import { z } from 'zod';

import { AccountService, assertUnlocked, PurchaseService } from '../account';
import { getDeveloperToken, type ApiClient, type Session } from '../api';
import { AppleMusicApiClient } from '../apple-music';
import { LibraryService, SentenceChecker } from '../library';
import {
  NowPlaying,
  PlaybackService,
  PlayerQueue,
  QueuePlanner,
  readPlaybackPointer,
} from '../playback';
import { PlaylistReconciler } from '../playlists';
import type { MusicPort, PlatformPorts } from '../ports';
import { LocalReign, openReignRecords, ReignBuilder } from '../reign';
import { OutboxSender, RatingWriter, SentenceRepository, SentenceService } from '../sentences';
import type { UserDatabase } from '../storage';
import { LiveUpdates, StateExchange, SyncEngine } from '../sync';
import { MusicAccess } from './music-access';

export interface ClientServices {
  music: MusicPort;
  appleMusic: AppleMusicApiClient;
  account: AccountService;
  purchases: PurchaseService | null;
  musicAccess: MusicAccess;
  repository: SentenceRepository;
  reign: LocalReign;
  reignBuilder: ReignBuilder;
  library: LibraryService;
  nowPlaying: NowPlaying;
  playback: PlaybackService;
  sentences: SentenceService;
  sentenceChecker: SentenceChecker;
  ratings: RatingWriter;
  playlists: PlaylistReconciler;
  sync: SyncEngine;
  liveUpdates: LiveUpdates;
}

interface ClientContext {
  ports: PlatformPorts;
  session: Session;
  api: ApiClient;
  database: UserDatabase;
  waitUntilLoaded(): Promise<void>;
  onPull(): void;
  onUnauthorized(): void;
  logError(error: unknown): void;
}

/** Builds and connects one account's services. It reads only constant-size records. */
export async function createClientServices(context: ClientContext): Promise<ClientServices> {
  const { ports, session, api, database, waitUntilLoaded, logError } = context;
  const { clock, getRandomBytes, billing } = ports;
  const { storage, writer } = database;

  const music = ports.createMusicPort({
    getDeveloperToken: async () => (await getDeveloperToken(api)).data.token,
  });
  const appleMusic = new AppleMusicApiClient({ transport: music.sendRequest, clock });
  const account = await AccountService.open(api, database, session.account);
  const purchases = billing && new PurchaseService({ api, billing, account, clock, logError });
  const musicAccess = await MusicAccess.open(music, database);

  const repository = new SentenceRepository(database);
  const reign: LocalReign = new LocalReign({
    database,
    records: await openReignRecords(database),
    sentences: repository,
    getRandomBytes,
    onOrderChange: () => playback.handleOrderChange(),
  });
  const reignBuilder = new ReignBuilder({ reign, database, clock, getRandomBytes });
  const listReignLibraryIds = async (): Promise<string[]> => {
    await waitUntilLoaded();
    return reign.listEligibleLibraryIds();
  };

  const library = new LibraryService({
    appleMusic,
    music,
    storage,
    clock,
    getReignSongCount: () => reign.store.getState().current?.totalEntryCount ?? 0,
    listReignLibraryIds,
    listUnavailableLibraryIds: async () => {
      await waitUntilLoaded();
      return reign.unavailable.get().libraryIds;
    },
    applyCompleteScan: async (playableLibraryIds) => {
      await waitUntilLoaded();
      await reignBuilder.applyCompleteScan(playableLibraryIds);
      void sync.sendChanges();
    },
  });
  await library.load();

  const nowPlaying: NowPlaying = new NowPlaying({
    pointer: await readPlaybackPointer(database),
    getSongs: (libraryIds) => library.getSongs(libraryIds),
    onChange: ({ isUrgent }) => (isUrgent ? void sync.sendChanges() : sync.scheduleSend()),
    logError,
  });
  const playback = new PlaybackService({
    player: music.player,
    playerQueue: new PlayerQueue(music.player, database),
    planner: new QueuePlanner(reign),
    nowPlaying,
    reign,
    writer,
    clock,
    listDownloadedLibraryIds: () => music.listDownloadedLibraryIds(),
    assertCanPlay: () => {
      if (ports.clientType === 'web') assertUnlocked(account.getAccount(), 'webPlayback');
    },
    hasSubscription: () => musicAccess.status !== 'noSubscription',
    waitUntilLoaded,
    logError,
  });

  const ratings = new RatingWriter({
    repository,
    writer,
    clock,
    setRating: (libraryId, rating) => appleMusic.setRating(libraryId, rating),
    logError,
  });
  const sentences = new SentenceService({
    repository,
    reign,
    writer,
    clock,
    getRandomBytes,
    getAccount: account.getAccount,
    skipSong: (libraryId, createSentence) => playback.skipSong(libraryId, createSentence),
    waitUntilLoaded,
    onChange: () => {
      void sync.sendChanges();
      ratings.writeRatings();
    },
  });
  const { recordObservations, saveChanges } = sentences;
  const sentenceChecker = new SentenceChecker({
    appleMusic,
    music,
    library,
    records: storage.records,
    clock,
    listReignLibraryIds,
    getSentences: () => repository.store.getState().sentences,
    findRow: (sentenceId) => repository.findRow(sentenceId),
    recordObservations,
  });
  const playlists = new PlaylistReconciler({
    playlists: music.playlists,
    records: storage.records,
    clock,
    sentences: repository,
    isOnline: () => sync.store.getState().status !== 'offline',
    recordObservations,
    logError,
  });

  const cursor = await database.readValue('cursor', z.int().nullable(), null);
  const sync: SyncEngine = new SyncEngine({
    exchange: new StateExchange({
      api,
      database,
      cursor,
      account,
      reign,
      repository,
      nowPlaying,
      playback,
    }),
    outbox: repository.outbox,
    outboxSender: new OutboxSender({ api, repository, writer, saveChanges, logError }),
    clock,
    canPushReign: () => ports.clientType === 'phone' || account.getAccount().isUnlocked,
    waitUntilLoaded,
    onPull: context.onPull,
    logError,
  });
  const liveUpdates = new LiveUpdates({
    apiUrl: ports.apiUrl,
    openSocket: (url) => ports.openSocket(url),
    clock,
    token: session.token,
    onCursor: (serverCursor) => void sync.handleServerCursor(serverCursor),
    onUnauthorized: context.onUnauthorized,
  });

  return {
    music,
    appleMusic,
    account,
    purchases,
    musicAccess,
    repository,
    reign,
    reignBuilder,
    library,
    nowPlaying,
    playback,
    sentences,
    sentenceChecker,
    ratings,
    playlists,
    sync,
    liveUpdates,
  };
}
