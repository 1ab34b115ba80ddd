import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';

import { createPreviewServices } from './services';

registerApp(createPreviewServices());
