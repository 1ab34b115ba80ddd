import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services';
import { radii, useTheme } from '@/theme';

export const PAGE_WIDTH = 390;

interface PagePreviewProps {
  html: string;
  label: string;
  /** The height of the page's viewport, before scaling. */
  pageHeight: number;
}

/** The page as a phone lays it out, scaled to the available width. It takes no touches. */
export function PagePreview({ html, label, pageHeight }: PagePreviewProps): ReactElement {
  const { HtmlViewer } = useServices();
  const { colors } = useTheme();
  const [scale, setScale] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / PAGE_WIDTH)}
      style={[styles.frame, { aspectRatio: PAGE_WIDTH / pageHeight, backgroundColor: colors.fill }]}
    >
      <View style={[styles.page, { height: pageHeight, transform: [{ scale }] }]}>
        <HtmlViewer html={html} accessibilityLabel={label} />
      </View>
      <View style={[styles.outline, { borderColor: colors.border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: radii.card, overflow: 'hidden', pointerEvents: 'none' },
  page: { position: 'absolute', width: PAGE_WIDTH, transformOrigin: 'top left' },
  outline: { ...StyleSheet.absoluteFill, borderWidth: 1, borderRadius: radii.card },
});
