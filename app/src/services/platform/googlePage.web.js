/** The whole page goes to Google and comes back, so no pop-up can be blocked. */
export const googlePage = { client: 'web', open: (url) => window.location.assign(url) };
