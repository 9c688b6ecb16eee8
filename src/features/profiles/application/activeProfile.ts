import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface ActiveProfile {
  id?: string;
  /** True once the id from the last run has been read, or has failed to be. */
  loaded: boolean;
}

export const useActiveProfileId = create<ActiveProfile>()(
  persist((): ActiveProfile => ({ loaded: false }), {
    name: 'activeProfile',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ id }) => ({ id }),
    // A notification may already have switched profile.
    merge: (stored, current) => ({ ...(stored as object), ...current }),
    onRehydrateStorage: () => (): void => void useActiveProfileId.setState({ loaded: true }),
  }),
);
