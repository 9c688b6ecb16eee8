import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const useActiveProfileId = create<{ id?: string }>()(
  persist(() => ({}), { name: 'activeProfile', storage: createJSONStorage(() => AsyncStorage) }),
);
