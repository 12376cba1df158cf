export { createPageEnvironment, type MusicKitEnvironment } from './musickit-environment';
export { createMusicKitPort, UNSUPPORTED_MUSIC_FEATURES } from './musickit-port';
