import { Button, Screen, ScreenHeader } from '@regnal/ui';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { useStore } from 'zustand';

import type { PageConnection } from './page-connection';
import { isNavigationAllowed } from './page-origins';

/** The WebView stays mounted while it plays, and covers the app only for Apple's sign-in. */
export function PlayerWebView({ page }: { page: PageConnection }) {
  const { t } = useTranslation(['webViewPlayer', 'common']);
  const { webViewKey, isAuthorizing } = useStore(page.store);
  const webViewRef = useRef<WebView<object>>(null);
  const { pageUrl } = page.options;

  useEffect(() => {
    if (!isAuthorizing) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      page.closePage();
      return true;
    });
    return () => subscription.remove();
  }, [isAuthorizing, page]);

  if (webViewKey === null) return null;

  const closePage = () => page.closePage();
  const cancelButton = (
    <Button label={t('common:cancel')} variant="text" size="small" onPress={closePage} />
  );

  return (
    <View
      style={[StyleSheet.absoluteFill, !isAuthorizing && styles.hidden]}
      aria-hidden={!isAuthorizing}
      aria-modal={isAuthorizing}
    >
      <Screen
        isScrollable={false}
        header={<ScreenHeader title={t('title')} actions={cancelButton} />}
      >
        <WebView<object>
          key={webViewKey}
          ref={webViewRef}
          source={{ uri: pageUrl }}
          // A URL outside `originWhitelist` would open in the browser, so the callback decides.
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={({ url }) => isNavigationAllowed(url, pageUrl)}
          onLoadStart={({ nativeEvent }) => page.recordNavigation(nativeEvent.url)}
          onMessage={({ nativeEvent }) =>
            page.receiveMessage(nativeEvent.data, nativeEvent.url, (message) =>
              webViewRef.current?.postMessage(message),
            )
          }
          onError={closePage}
          onRenderProcessGone={closePage}
          // Apple's sign-in then replaces the page and redirects back to it.
          setSupportMultipleWindows={false}
          javaScriptCanOpenWindowsAutomatically
          mediaPlaybackRequiresUserAction={false}
          allowsProtectedMedia
        />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
