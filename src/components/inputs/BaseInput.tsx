import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fonts, useTheme } from '@/theme';

import { useFontScaleLimit } from '../primitives/largeText';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export function BaseInput({ style, ...props }: BaseInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const fontScaleLimit = useFontScaleLimit();
  // A sheet rises above the keyboard only for its own input component.
  const Input = useBottomSheetInternal(true) ? (BottomSheetTextInput as never) : TextInput;
  return (
    <Input
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={fontScaleLimit}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
