// React Native reports no hardware keys, so on a tablet the buttons do the same.
export const hasKeys = false;

export const onKey = () => () => {};

export const dropFocus = () => {};
