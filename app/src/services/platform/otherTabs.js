/** A phone runs one copy of the app. */
export const otherTabs = { tell() {}, listen() {} };
