import '@expo/metro-runtime';

import { Dimensions, TextInput } from 'react-native';

import { registerApp } from '@/registerApp';

import { createPreviewServices } from './services';

// The bottom sheet calls this method, which react-native-web has only under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// The screenshot script sets the font scale, which react-native-web always reports as 1.
Dimensions.get('window').fontScale = Number(localStorage.getItem('fontScale') ?? 1);

registerApp(createPreviewServices());
