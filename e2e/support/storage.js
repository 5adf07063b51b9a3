/** Playwright's storage state for a browser that is signed in already. */
export const storageFor = (server, { token, profile }) => ({
  cookies: [],
  origins: [
    {
      origin: server.url,
      localStorage: [
        { name: 'watchpost:token', value: token },
        { name: 'watchpost:session', value: JSON.stringify({ state: { profile }, version: 0 }) },
      ],
    },
  ],
});
