import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { DEFAULT_LANGUAGE, type Language } from "@sillwatch/contract";
import type { ThemePreference } from "@/domain/ports/Appearance";
import type { DeviceLocale } from "@/domain/ports/System";

export type AppPreferences = { theme: ThemePreference; language: "system" | Language };

export type PreferencesState = { selected: AppPreferences; deviceLocale: DeviceLocale };

const initialState: PreferencesState = {
  selected: { theme: "system", language: "system" },
  deviceLocale: { language: DEFAULT_LANGUAGE, timezone: "UTC" },
};

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<AppPreferences>>): void {
      Object.assign(state.selected, payload);
    },
    deviceLocaleRead(state, { payload }: PayloadAction<DeviceLocale>): void {
      Object.assign(state.deviceLocale, payload);
    },
  },
  selectors: {
    selectPreferences: (state): AppPreferences => state.selected,
    selectLanguage: ({ selected, deviceLocale }): Language =>
      selected.language === "system" ? deviceLocale.language : selected.language,
    selectDeviceTimezone: (state): string => state.deviceLocale.timezone,
  },
});

export const { preferencesChanged, deviceLocaleRead } = preferencesSlice.actions;
export const { selectPreferences, selectLanguage, selectDeviceTimezone } =
  preferencesSlice.selectors;
