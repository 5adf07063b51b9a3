import { create } from 'zustand';

/** Secrets by project or monitor id. Only ever in memory, so that none reaches the stored cache. */
export const useShownOnceKeys = create(() => ({}));

export const rememberKey = (id, { ingestKey, dsn, pingUrl, shownKeyVersion }) =>
  useShownOnceKeys.setState({
    [id]: shownKeyVersion && { ingestKey, dsn, pingUrl, shownKeyVersion },
  });

export const forgetKey = (id) => useShownOnceKeys.setState({ [id]: undefined });

export const forgetKeys = () => useShownOnceKeys.setState({}, true);

/** `key` is withdrawn, and `isReplaced`, once the project or monitor is known to have a newer one. */
export function useShownKey(id, keyVersion) {
  const key = useShownOnceKeys((keys) => keys[id]);
  const isReplaced = keyVersion > key?.shownKeyVersion;
  return { key: isReplaced ? undefined : key, isReplaced };
}

/** Keeps the secret that `rotation` resolves to. With no answer, the one on screen may be dead. */
export async function replaceKey(id, rotation) {
  const record = await rotation.catch((error) => {
    if (error.isPassing) forgetKey(id);
    throw error;
  });
  rememberKey(id, record);
  return record;
}
