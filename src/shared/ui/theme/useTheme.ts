import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { PALETTES, type Palette } from './tokens';

type Scheme = keyof typeof PALETTES;
export type ThemeChoice = 'system' | Scheme;

const systemScheme = (): Scheme => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

export const useThemeChoice = create<{ choice: ThemeChoice; system: Scheme }>()(
  persist(() => ({ choice: 'system' as ThemeChoice, system: systemScheme() }), {
    name: 'theme',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ choice }) => ({ choice }),
  }),
);

// One listener for the app: `useColorScheme` in every piece of text slows each render.
Appearance.addChangeListener(() => useThemeChoice.setState({ system: systemScheme() }));

export const useScheme = (): Scheme =>
  useThemeChoice(({ choice, system }) => (choice === 'system' ? system : choice));

/** For icons, charts and other places that take a colour instead of a class. */
export const usePalette = (): Palette => PALETTES[useScheme()];
