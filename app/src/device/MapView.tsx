import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { html } from '../../map-page/dist/html';
import type { Services } from '../services/services';

const source = { html };

export const MapView: Services['MapView'] = ({ ref, label, onMessage }) => {
  const webView = useRef<WebView>(null);
  // Android cannot use a web view again once its process has gone.
  const [life, setLife] = useState(0);
  const startAgain = () => setLife((count) => count + 1);

  useImperativeHandle(
    ref,
    () => ({ send: (message) => webView.current?.postMessage(JSON.stringify(message)) }),
    [],
  );

  return (
    <WebView
      key={life}
      ref={webView}
      source={source}
      aria-label={label}
      // An address outside this list would be opened in the browser, without asking us.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data))}
      onContentProcessDidTerminate={startAgain}
      onRenderProcessGone={startAgain}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      allowsLinkPreview={false}
      style={styles.page}
    />
  );
};

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
