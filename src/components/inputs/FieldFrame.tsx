import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { PanelRow, type PanelRowProps } from '../panels/Panel';
import { Icon, type IconName } from '../primitives/Icon';
import { Decoration } from '../primitives/largeText';
import { Text } from '../primitives/Text';

export interface FieldFrameProps extends PanelRowProps {
  label: string;
  /** Replaces the hint, and is announced. */
  error?: string;
  hint?: string;
  hintIcon?: IconName;
  isFocused?: boolean;
  /** At the end of the label's line. */
  counter?: ReactNode;
  trailing?: ReactNode;
}

/** A row of an input panel: the label, the value below it, then an error or a hint. */
export function FieldFrame({
  label,
  error,
  hint,
  hintIcon,
  isFocused,
  counter,
  trailing,
  children,
  ...props
}: FieldFrameProps): ReactElement {
  const note = error ?? hint;
  const noteIcon = error ? 'alert-circle-outline' : hintIcon;
  const noteColor = error ? 'error' : 'textSecondary';

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
  }, [label, error]);

  return (
    <PanelRow {...props}>
      <View style={styles.body}>
        <View style={styles.line}>
          <Text
            // The input or the row carries the same label.
            aria-hidden
            variant="secondary"
            color={isFocused && !error ? 'primary' : noteColor}
            style={styles.text}
          >
            {label}
          </Text>
          {counter}
        </View>
        {children}
        {note && (
          <View style={styles.line}>
            {noteIcon && (
              <Decoration>
                <View style={styles.noteIcon}>
                  <Icon name={noteIcon} size={16} color={noteColor} />
                </View>
              </Decoration>
            )}
            <Text variant="secondary" color={noteColor} style={styles.text}>
              {note}
            </Text>
          </View>
        )}
      </View>
      {trailing}
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  noteIcon: { alignSelf: 'flex-start', paddingTop: 2 },
  text: { flex: 1, paddingRight: spacing.xs },
});
