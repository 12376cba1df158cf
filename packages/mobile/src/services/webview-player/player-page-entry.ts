import '../browser/disable-zod-jit';

import { createPageEnvironment } from '../musickit-js';
import { startPlayerPage } from './player-page';

/** Defined by react-native-webview. */
declare const ReactNativeWebView: { postMessage(message: string): void };

const receiveMessage = startPlayerPage(
  createPageEnvironment((error) => console.error(error)),
  (message) => ReactNativeWebView.postMessage(message),
);

// react-native-webview dispatches on `document`, which `postMessage` from another window never does.
document.addEventListener('message', (event) => receiveMessage((event as MessageEvent).data));
