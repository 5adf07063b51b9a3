// The only code that knows the shape of a query's key. Devices store these keys with their data.

export const queryKeys = {
  record: (kind, id) => [kind, 'one', id],
  list: (kind, url, params) => [kind, 'list', url, params],
  reply: (url, params) => [url, params],
};

/** Beginnings of keys, for finding queries. */
export const keysOf = {
  kind: (kind) => [kind],
  lists: (kind, url) => [kind, 'list', url],
};

/** The sync code finds these two resources by itself, so their keys are not with their hooks. */
export const workspaceKeys = { all: () => queryKeys.reply('/workspaces') };
export const alertKeys = {
  lists: (workspaceId) => keysOf.lists('alert', `/workspaces/${workspaceId}/alerts`),
};

/** `{kind, isList, url, params}`. A record has no `url`, and a plain reply no `kind`. */
export function partsOf({ queryKey: [first, shape, url, params] }) {
  if (first.startsWith('/')) return { isList: false, url: first, params: shape };
  return shape === 'list'
    ? { kind: first, isList: true, url, params }
    : { kind: first, isList: false };
}

/** The workspaces, their projects and their members, without which no screen opens. */
export const isRoster = (query) =>
  /^\/workspaces(\/[^/]+\/(projects|members))?$/.test(partsOf(query).url);
