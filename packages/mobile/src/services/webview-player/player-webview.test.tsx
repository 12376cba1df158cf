import { FakeClock } from '@regnal/dev/fakes';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/render-screen';
import { createWebViewPlayer } from '.';

const mockPostMessage = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView: function WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View testID="webview" {...props} />;
    },
  };
});

const ORIGIN = 'https://regnal.test';

const queryWebView = () => screen.queryByTestId('webview', { includeHiddenElements: true });
const emitEvent = (name, nativeEvent) =>
  act(async () => queryWebView().props[name]({ nativeEvent }));

async function renderHost() {
  mockPostMessage.mockClear();
  const { createMusicPort, PlayerHost } = createWebViewPlayer({
    webAppUrl: ORIGIN,
    clock: new FakeClock(),
    logError: jest.fn(),
  });
  await renderScreen(<PlayerHost />);
  return createMusicPort({ getDeveloperToken: jest.fn() });
}

async function startCall(call) {
  await act(async () => void Promise.allSettled([call()]));
  await emitEvent('onMessage', { data: 'ready', url: ORIGIN });
}

it('creates no WebView before the first call', async () => {
  await renderHost();

  expect(queryWebView()).toBeNull();
});

it('sends a call to a hidden player page', async () => {
  const music = await renderHost();

  await startCall(music.getSubscription);

  expect(queryWebView()).not.toBeVisible();
  expect(queryWebView().props.source).toEqual({ uri: `${ORIGIN}/player/v1.html` });
  expect(JSON.parse(mockPostMessage.mock.calls[0][0])).toMatchObject({ method: 'getSubscription' });
});

it('shows the WebView for authorization until the listener cancels', async () => {
  const music = await renderHost();
  await startCall(music.requestAuthorization);
  expect(queryWebView()).toBeVisible();

  await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

it('removes a WebView whose renderer crashed', async () => {
  const music = await renderHost();
  await startCall(music.getSubscription);

  await emitEvent('onRenderProcessGone', { didCrash: true });

  expect(queryWebView()).toBeNull();
});

it('refuses navigation to another site', async () => {
  const music = await renderHost();
  await startCall(music.getSubscription);

  const { onShouldStartLoadWithRequest } = queryWebView().props;

  expect(onShouldStartLoadWithRequest({ url: 'https://other.test/' })).toBe(false);
});
