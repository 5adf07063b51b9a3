/** The audiences that `publish` can address. */
export const rooms = {
  workspace: (id) => `workspace:${id}`,
  user: (id) => `user:${id}`,
  session: (id) => `session:${id}`,
};
