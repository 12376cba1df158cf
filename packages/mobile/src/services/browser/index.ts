export { createAppleSignIn } from './apple-sign-in';
export { browserDevice } from './browser-device';
export { downloadSharing } from './download-sharing';
export { indexedDbStorage } from './indexed-db-storage';
export { localSessionStore } from './local-session-store';
export { subscribeToMediaKeys } from './media-keys';
export { createTabLock } from './tab-lock';
