import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { setClock, type HourStyle } from './clock';
import { systemClock } from './systemClock';

export type HourChoice = 'system' | HourStyle;

/** What was picked in Settings. It belongs to the phone, not to a profile. */
export const useHourChoice = create<{ choice: HourChoice }>()(
  persist(() => ({ choice: 'system' as HourChoice }), {
    name: 'hourStyle',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Hands the system's zone and hour style to the rest of the app. */
export function readPhoneClock(): void {
  const system = systemClock();
  const { choice } = useHourChoice.getState();
  setClock(choice === 'system' ? system : { ...system, hourStyle: choice });
}

readPhoneClock();
useHourChoice.subscribe(readPhoneClock);
const choiceLoaded = useHourChoice.persist.rehydrate();

/** For work that can start with no screen open, where nothing else has been watching the clock. */
export async function catchUpWithPhoneClock(): Promise<void> {
  await choiceLoaded;
  readPhoneClock();
}
