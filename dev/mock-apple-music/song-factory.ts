import { SeededRandom } from '../fakes/seeded-random';
import { NameGenerator } from './name-generator';
import type { SongInput } from './schemas';
import type { CloudStatus, MockSong } from './types';

const ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const CLOUD_STATUSES: CloudStatus[] = [
  ...Array<CloudStatus>(7).fill('subscription'),
  'purchased',
  'matched',
  'uploaded',
];

/** FNV-1a: a 32-bit hash of `text`. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Generates songs album by album. The same `seed` gives the same sequence. */
export class SongFactory {
  private readonly random: SeededRandom;
  private readonly names: NameGenerator;
  private artist: string;
  private albumSongs: SongInput[] = [];
  private songCount = 0;

  constructor(seed: number) {
    this.random = new SeededRandom(seed);
    this.names = new NameGenerator(this.random);
    this.artist = this.names.generateArtist();
  }

  generateInput(): SongInput {
    if (this.albumSongs.length === 0) this.albumSongs = this.generateAlbum();
    return this.albumSongs.shift() as SongInput;
  }

  /** Gives `input` its IDs and defaults. */
  createSong(input: SongInput, defaultDateAdded: number): MockSong {
    const { artist = '', album = '', cloudStatus = 'subscription' } = input;
    const hasArtwork = input.hasArtwork ?? album !== '';
    this.songCount += 1;
    return {
      libraryId: input.libraryId ?? `i.${this.random.getString(ID_ALPHABET, 15)}`,
      persistentId:
        this.random.getString('0123456789ABCDEF', 10) +
        this.songCount.toString(16).toUpperCase().padStart(6, '0'),
      catalogId: cloudStatus === 'uploaded' ? null : String(1_400_000_000 + this.songCount),
      title: input.title,
      artist,
      album,
      durationMs: input.durationMs,
      trackNumber: input.trackNumber ?? 0,
      discNumber: input.discNumber ?? 0,
      dateAdded: input.dateAdded ?? new Date(defaultDateAdded).toISOString(),
      cloudStatus,
      isPlayable: input.isPlayable ?? true,
      artworkSeed: hasArtwork ? hashText(`${artist}/${album}`) : null,
    };
  }

  /** Half of the albums are in the library with one song only, as in a real one. */
  private generateAlbum(): SongInput[] {
    const { random, names } = this;
    if (random.getBoolean(0.7)) this.artist = names.generateArtist();
    const album = names.generateAlbum();
    const cloudStatus = random.pickItem(CLOUD_STATUSES);
    const length = random.getBoolean(0.5) ? 1 : random.getInteger(2, random.getInteger(3, 14));
    return Array.from({ length }, (_, index) => ({
      title: names.generateTitle(),
      artist: this.artist,
      album,
      durationMs: this.generateDurationMs(),
      trackNumber: index + 1,
      discNumber: 1,
      cloudStatus,
    }));
  }

  private generateDurationMs(): number {
    const { random } = this;
    if (random.getBoolean(0.06)) return random.getInteger(45_000, 720_000);
    return random.getInteger(60_000, 170_000) + random.getInteger(60_000, 170_000);
  }
}
