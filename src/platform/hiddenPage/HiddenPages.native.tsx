import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { useStore } from 'zustand';
import { runningPages, type RunningPage } from './runningPages.native';

const ORIGINS = ['file://*'];
const STOPPED = 'The system stopped the reader, perhaps for lack of memory.';

function HiddenPage({ page }: { page: RunningPage }): ReactElement {
  const view = useRef<WebView<object>>(null);
  useEffect(() => () => page.end(STOPPED), [page]);
  return (
    <WebView<object>
      ref={view}
      source={{ uri: page.uri }}
      originWhitelist={ORIGINS}
      // Android loads no file:// page without it. Scripts still cannot read other files.
      allowFileAccess
      allowingReadAccessToURL={page.uri}
      onLoad={() => page.loaded((script) => view.current?.injectJavaScript(script))}
      onMessage={({ nativeEvent }) => page.receive(nativeEvent.data)}
      onError={({ nativeEvent }) => page.end(`The reader did not start. ${nativeEvent.description}`)}
      onContentProcessDidTerminate={() => page.end(STOPPED)}
      onRenderProcessGone={() => page.end(STOPPED)}
    />
  );
}

/** Mount it once, at the root. It holds no WebView until a page is called. */
export function HiddenPages(): ReactElement {
  return (
    <View aria-hidden style={styles.hidden}>
      {useStore(runningPages).map((page) => (
        <HiddenPage key={page.key} page={page} />
      ))}
    </View>
  );
}

// Systems throttle a WebView that has no size or lies off the screen.
const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 2, height: 2, opacity: 0.01, overflow: 'hidden', pointerEvents: 'none' },
});
