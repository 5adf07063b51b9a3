import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** What belongs to the device, whoever is signed in. `theme` is light, dark or system. */
export const usePreferences = create(
  persist(() => ({ theme: 'system' }), {
    name: 'watchpost:preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
