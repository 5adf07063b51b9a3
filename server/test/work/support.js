import { startTeam } from '../support/server.js';

export const refusalOf = ({ status, body }) => [status, body.error?.message];

/** A team with short ways to `add`, `edit` and `list` items, and to `addRelease`. */
export async function startWork(t, options) {
  const team = await startTeam(t, options);
  const { owner, project, path } = team;
  return {
    ...team,
    add: (fields, as = owner) =>
      as.post(`/projects/${project.id}/items`, { title: 'An item', ...fields }),
    edit: (item, changes, as = owner) => as.post(`/items/${item.id}`, { changes }),
    list: (query) => owner.get(`${path}/items?${new URLSearchParams(query)}`),
    addRelease: (version, fields) =>
      owner.post(`/projects/${project.id}/releases`, { version, ...fields }),
  };
}
