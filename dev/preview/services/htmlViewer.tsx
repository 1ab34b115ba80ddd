import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { HtmlViewerProps } from '@/services/htmlViewer/types';

export function PreviewHtmlViewer(props: HtmlViewerProps): ReactElement {
  return (
    <View style={[{ flex: 1, overflow: 'hidden' }, props.style]}>
      <iframe
        sandbox=""
        srcDoc={props.html}
        style={{ border: 0, height: '100%', position: 'absolute', width: '100%' }}
        title={props.accessibilityLabel}
      />
    </View>
  );
}
