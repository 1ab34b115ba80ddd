import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlViewerProps } from './types';

export function DeviceHtmlViewer(props: HtmlViewerProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={props.accessibilityLabel}
      containerStyle={props.style}
      incognito
      javaScriptEnabled={false}
      // Inline HTML has no origin, and the default list would open it in the system browser.
      originWhitelist={['*']}
      source={{ html: props.html }}
      // Android would scale the text by the system's font size, and break a fixed layout.
      textZoom={100}
    />
  );
}
