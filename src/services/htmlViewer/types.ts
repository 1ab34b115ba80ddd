import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type HtmlViewerProps = ({ html: string; uri?: never } | { uri: string; html?: never }) & {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
};

/** Shows a document, given as markup or by address, without running its scripts. */
export type HtmlViewer = ComponentType<HtmlViewerProps>;
