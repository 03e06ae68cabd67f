import { useImperativeHandle, useLayoutEffect, useMemo, useRef, type Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

interface SceneHostHandle {
  post(text: string): void;
}

interface SceneHostProps {
  ref: Ref<SceneHostHandle>;
  html: string;
  label: string;
  /** Whether the keyboard and screen readers can reach the page. */
  reachable: boolean;
  onMessage(text: string): void;
  /** The system ended the page's process, as iOS routinely does in the background. */
  onDied(): void;
}

function WebViewHost({ ref, html, label, reachable, onMessage, onDied }: SceneHostProps) {
  const webView = useRef<WebView<object>>(null);
  const source = useMemo(() => ({ html }), [html]);
  useImperativeHandle(ref, () => ({ post: (text) => webView.current?.postMessage(text) }), []);

  return (
    <WebView<object>
      ref={webView}
      source={source}
      style={styles.webView}
      accessible={reachable}
      accessibilityRole="image"
      accessibilityLabel={label}
      // An address outside the whitelist would be handed to the system's browser instead of being refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onDied}
      onRenderProcessGone={onDied}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      // Left alone, it follows Android's text size, and the shared image's lettering has fixed boxes.
      textZoom={100}
      automaticallyAdjustContentInsets={false}
      textInteractionEnabled={false}
    />
  );
}

function FrameHost({ ref, html, label, reachable, onMessage }: SceneHostProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  // A sandboxed frame has no origin to address or to check, so both sides go by the window.
  useImperativeHandle(
    ref,
    () => ({ post: (text) => frame.current?.contentWindow?.postMessage(text, '*') }),
    [],
  );
  useLayoutEffect(() => {
    const listen = ({ source, data }: MessageEvent) => {
      if (source === frame.current?.contentWindow && typeof data === 'string') onMessage(data);
    };
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onMessage]);

  return (
    <iframe
      ref={frame}
      title={label}
      sandbox="allow-scripts"
      srcDoc={html}
      inert={!reachable}
      style={FRAME_STYLE}
    />
  );
}

const FRAME_STYLE = { width: '100%', height: '100%', border: 0 };
const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });

export const SceneHost = Platform.select({ web: FrameHost, default: WebViewHost });
