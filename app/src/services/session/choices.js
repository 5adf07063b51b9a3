import { create } from 'zustand';
import { CHOICES_NAME } from './accountStorage';

/** Filters and other choices that an account keeps between visits. */
export const useChoices = create(() => ({}));

export function dropChoicesOf(workspaceId) {
  const kept = Object.entries(useChoices.getState()).filter(([key]) => !key.includes(workspaceId));
  useChoices.setState(Object.fromEntries(kept), true);
}

/** Loads an account's choices and keeps them stored. Resolves to a function that stops that. */
export async function startChoices(storage) {
  useChoices.setState((await storage.read(CHOICES_NAME)) ?? {}, true);
  // On a full device a choice lasts for this visit only.
  return useChoices.subscribe((choices) =>
    storage.save({ [CHOICES_NAME]: choices }).catch(() => {}),
  );
}
