import AsyncStorage from '@react-native-async-storage/async-storage';
import { useColorScheme } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { PALETTES, type Palette } from './tokens';

export type ThemeChoice = 'system' | 'light' | 'dark';

export const useThemeChoice = create<{ choice: ThemeChoice }>()(
  persist(() => ({ choice: 'system' as ThemeChoice }), {
    name: 'theme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useScheme(): 'light' | 'dark' {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { choice } = useThemeChoice();
  return choice === 'system' ? system : choice;
}

/** For icons, charts and other places that take a colour instead of a class. */
export const usePalette = (): Palette => PALETTES[useScheme()];
