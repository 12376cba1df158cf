import type { SeededRandom } from '../fakes/seeded-random';

function splitList(text: string): string[] {
  return text.split(',').map((item) => item.trim());
}

const ADJECTIVES = splitList(`Amber, Bitter, Blue, Borrowed, Brass, Bright, Broken, Burning,
  Careless, Cold, Copper, Crooked, Distant, Early, Electric, Empty, Endless, Faded, False, Famous,
  Gentle, Glass, Golden, Heavy, Hidden, Hollow, Honest, Idle, Last, Late, Little, Lonely, Long,
  Low, Lucky, Marble, Midnight, Narrow, Neon, Northern, Ordinary, Pale, Paper, Patient, Perfect,
  Quiet, Restless, Rusted, Second, Secret, Silver, Sleepless, Slow, Small, Soft, Southern,
  Strange, Sudden, Sweet, Tender, Velvet, Violet, Wild, Winter`);

const NOUNS = splitList(`Anchor, Atlas, Autumn, Bells, Bloom, Bones, Cassette, Cinders, Clover,
  Comet, Compass, Current, Daylight, Dust, Echo, Embers, Engine, Feathers, Fever, Fireworks,
  Fortune, Frost, Ghosts, Gravity, Halo, Harvest, Headlights, Heart, Honey, Horizon, Horses, Ivy,
  Juniper, Kites, Lanterns, Letters, Light, Lullaby, Magnolia, Maps, Marrow, Matches, Mirrors,
  Monsoon, Moon, Morning, Moths, Orbit, Parade, Pines, Postcards, Promises, Radio, Rain, Ribbons,
  River, Roses, Salt, Satellites, Shadows, Signal, Sirens, Smoke, Snow, Sparrows, Static, Sugar,
  Summer, Swallows, Thunder, Tide, Vespers, Waltz, Waves, Weather, Wires, Wolves, Youth`);

const LOCATIONS = splitList(`on the Ferry, in the Kitchen, at the Station, over Lisbon,
  in the Orchard, by the Harbor, on the Roof, in Slow Motion, at Low Tide, after Dark, in June,
  on the Coast Road, under the Bridge, in the Valley, at Closing Time, before Dawn, in Reverse,
  on Fifth Street, over Water, in the Attic, at the Border, on a Tuesday, in Kyoto, from Afar,
  on the Night Bus, in the Garden, for Two, at Sea, in Stereo, on the Stairs, in Montréal,
  across the Bay, in the Hallway, of the North, at Noon, in São Paulo, on Ice, by the Window`);

const PHRASES = splitList(`Waiting for, Dancing with, Goodbye to, Tell Me About, Nothing but,
  Song for, Dreaming of, Don't Mention, So Much for, Chasing, No More, Here Comes the, After the,
  I Remember, Running on, Bring Back the, A Brief History of, We Were Only`);

const VERSIONS = splitList('Live, Acoustic, Demo, Remastered, Radio Edit, Reprise, Night Version');

const FIRST_NAMES = splitList(`Ada, Amara, Anouk, Bruno, Cass, Dara, Elio, Esmé, Farid, Greta,
  Hana, Idris, Inés, Jonah, Juno, Kaito, Lena, Mateo, Mina, Nico, Noor, Odette, Otis, Priya,
  Rafa, Rhea, Søren, Tess, Theo, Uma, Wren, Yara, Zoë`);

const LAST_NAMES = splitList(`Abara, Alder, Bellamy, Calloway, Castaño, Dunmore, Eklund, Fontaine,
  Galloway, Hale, Ishida, Joyner, Kovač, Lark, Lindqvist, Marlowe, Moreau, Nakamura, Okafor,
  Park, Quill, Rahman, Reyes, Sato, Sterling, Thorne, Vale, Varga, Whitlock, Yoon`);

type Pattern = (pick: (items: string[]) => string) => string;

const ALBUM_PATTERNS: Pattern[] = [
  (pick) => pick(NOUNS),
  (pick) => `${pick(ADJECTIVES)} ${pick(NOUNS)}`,
  (pick) => `${pick(NOUNS)} ${pick(LOCATIONS)}`,
  (pick) => `${pick(NOUNS)} and ${pick(NOUNS)}`,
];

const TITLE_PATTERNS: Pattern[] = [
  ...ALBUM_PATTERNS,
  (pick) => `${pick(ADJECTIVES)} ${pick(NOUNS)}`,
  (pick) => `${pick(PHRASES)} ${pick(NOUNS)}`,
  (pick) => `${pick(ADJECTIVES)} ${pick(NOUNS)} ${pick(LOCATIONS)}`,
  (pick) => `${pick(FIRST_NAMES)}'s ${pick(NOUNS)}`,
];

const ARTIST_PATTERNS: Pattern[] = [
  (pick) => `${pick(FIRST_NAMES)} ${pick(LAST_NAMES)}`,
  (pick) => `${pick(FIRST_NAMES)} ${pick(LAST_NAMES)}`,
  (pick) => `The ${pick(ADJECTIVES)} ${pick(NOUNS)}`,
  (pick) => `${pick(NOUNS)} & ${pick(NOUNS)}`,
  (pick) => `${pick(NOUNS)} ${pick(['Club', 'Choir', 'Society', 'Quartet', 'Motel'])}`,
];

/** Generates names. No title is returned twice, so a test can tell songs apart by title. */
export class NameGenerator {
  private readonly usedTitles = new Set<string>();

  constructor(private readonly random: SeededRandom) {}

  generateArtist(): string {
    return this.fillPattern(ARTIST_PATTERNS);
  }

  generateAlbum(): string {
    return this.fillPattern(ALBUM_PATTERNS);
  }

  generateTitle(): string {
    let title = this.fillPattern(TITLE_PATTERNS);
    while (this.usedTitles.has(title)) {
      title = this.fillPattern(TITLE_PATTERNS);
      if (this.random.getBoolean(0.15)) title += ` (${this.random.pickItem(VERSIONS)})`;
    }
    this.usedTitles.add(title);
    return title;
  }

  private fillPattern(patterns: Pattern[]): string {
    return this.random.pickItem(patterns)((items) => this.random.pickItem(items));
  }
}
