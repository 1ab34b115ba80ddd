import { type ReactElement, useRef } from 'react';
import { AccessibilityInfo, type Text as NativeText } from 'react-native';

import { Text, type TextProps } from '../primitives/Text';

/** Takes the screen reader's focus when it appears, since the overlay hides the focused control. */
export function OverlayTitle(props: TextProps): ReactElement {
  const title = useRef<NativeText>(null);
  const hasTakenFocus = useRef(false);

  function takeFocus(): void {
    if (hasTakenFocus.current || !title.current) return;
    hasTakenFocus.current = true;
    AccessibilityInfo.sendAccessibilityEvent(title.current, 'focus');
  }

  return <Text ref={title} variant="heading" role="heading" onLayout={takeFocus} {...props} />;
}
