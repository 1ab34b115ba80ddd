import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LanguageSetting } from '@/locales';
import type { Appearance } from '@/theme';

interface SettingsState {
  appearance: Appearance;
  language: LanguageSetting;
}

const initialState: SettingsState = { appearance: 'system', language: 'system' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    setAppearance(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
    setLanguageSetting(state, { payload }: PayloadAction<LanguageSetting>) {
      state.language = payload;
    },
  },
  selectors: {
    selectAppearance: (state) => state.appearance,
    selectLanguageSetting: (state) => state.language,
  },
});

export const { setAppearance, setLanguageSetting } = settingsSlice.actions;
export const { selectAppearance, selectLanguageSetting } = settingsSlice.selectors;
