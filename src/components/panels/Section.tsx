import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from '../primitives/Text';

/** A heading between the items of a virtualized list. */
export function SectionTitle({
  title,
  isFirst,
}: {
  title: string;
  isFirst?: boolean;
}): ReactElement {
  return (
    <Text
      variant="label"
      color="textSecondary"
      role="heading"
      style={[styles.title, !isFirst && styles.laterTitle]}
    >
      {title}
    </Text>
  );
}

export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="secondary" style={styles.footer}>
      {text}
    </Text>
  );
}

interface SectionProps {
  title?: string;
  /** A note below the content. */
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps): ReactElement {
  return (
    <View>
      {title && <SectionTitle title={title} isFirst />}
      <View style={styles.content}>{children}</View>
      {footer && <Footnote text={footer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  laterTitle: { paddingTop: spacing.lg },
  content: { gap: spacing.md },
  footer: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
