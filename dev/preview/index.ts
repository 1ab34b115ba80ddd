import '@expo/metro-runtime';

import { AccessibilityInfo, Dimensions, TextInput } from 'react-native';

import { registerApp } from '@/registerApp';

import { createPreviewServices } from './services';

// The bottom sheet calls this method, which react-native-web has only under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// react-native-web cannot move a screen reader's focus.
Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => {} });

// Unlike a phone, a browser scrolls a clipped view to a field that is focused while its sheet rises.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden') {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);

// The screenshot script sets the font scale, which react-native-web always reports as 1.
Dimensions.get('window').fontScale = Number(localStorage.getItem('fontScale') ?? 1);

registerApp(createPreviewServices());
