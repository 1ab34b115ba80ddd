import type { ReactElement } from 'react';
import { Pressable, type ViewProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Closes the keyboard on a tap that no control handles. Around a ScrollView it blocks scrolling. */
export function KeyboardDismissArea(props: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      android_disableSound
      onPress={() => void KeyboardController.dismiss()}
      {...props}
    />
  );
}
