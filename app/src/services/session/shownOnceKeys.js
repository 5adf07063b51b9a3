import { create } from 'zustand';

/** `{ingestKey, dsn}` by project id. Only ever in memory, so that no key reaches the stored cache. */
export const useShownOnceKeys = create(() => ({}));

export const rememberKey = (projectId, { ingestKey, dsn }) =>
  useShownOnceKeys.setState({ [projectId]: ingestKey ? { ingestKey, dsn } : undefined });

export const forgetKeys = () => useShownOnceKeys.setState({}, true);
