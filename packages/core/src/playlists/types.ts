export type PlaylistKind = 'banished' | 'pardoned';

export const PLAYLIST_NAMES: Record<PlaylistKind, string> = {
  banished: 'Regnal: Banished',
  pardoned: 'Regnal: Pardoned',
};

/** `manualRemoval`: removal keeps failing, so the listener has to remove the entry in Music. */
export type PlaylistWriteStatus = 'pending' | 'manualRemoval';

export interface PlaylistState {
  /** The songs whose playlist membership differs from the register, by library ID. */
  writeStatuses: ReadonlyMap<string, PlaylistWriteStatus>;
}
