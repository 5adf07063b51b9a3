import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

/** Filters and other choices that an account keeps between visits. */
export const useChoices = create(() => ({}));

/** Loads an account's choices and keeps them stored. Resolves to a function that stops that. */
export async function startChoices(account) {
  const key = `${account}:choices`;
  useChoices.setState(JSON.parse(await AsyncStorage.getItem(key)) ?? {}, true);
  return useChoices.subscribe((choices) => AsyncStorage.setItem(key, JSON.stringify(choices)));
}
