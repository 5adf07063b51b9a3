/** A phone's app is updated by its store. */
export const keepWebAppCurrent = () => {};
