import '@expo/metro-runtime';

import { TextInput } from 'react-native';

import { registerApp } from '@/registerApp';

import { createPreviewServices } from './services';

// The bottom sheet calls this method, which react-native-web has only under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

registerApp(createPreviewServices());
