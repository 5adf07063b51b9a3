/** A page may talk only to its own server, and every server has a web app of its own. */
export const moveToServer = async (serverUrl) => window.location.assign(`${serverUrl}/app/`);
