const SYSTEMS = { android: /Android/, ios: /iPhone|iPad/ };

export const phoneSystem = Object.keys(SYSTEMS).find((name) =>
  SYSTEMS[name].test(navigator.userAgent),
);
