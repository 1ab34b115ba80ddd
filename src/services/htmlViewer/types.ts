import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface HtmlViewerProps {
  html: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows a document without running its scripts. */
export type HtmlViewer = ComponentType<HtmlViewerProps>;
