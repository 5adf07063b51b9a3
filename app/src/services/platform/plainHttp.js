const PRIVATE_IPV4 =
  /^(10\.\d+|127\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\.\d+\.\d+$/;
const PRIVATE_IPV6 = /^\[(::1\]|f[cd][\da-f]{2}:|fe80:)/;
const LOCAL_NAME = /^[^.[]+$|\.local$/;

/**
 * Why a phone may not use a server's address, or null. Plain HTTP is for a private network: iOS
 * blocks it for public names, and Android, which cannot be told a range, is held to the same here.
 */
export function whyNotPlainHttp(origin) {
  const host = /^http:\/\/(.+?)(:\d+)?$/.exec(origin)?.[1];
  if (!host || [PRIVATE_IPV4, PRIVATE_IPV6, LOCAL_NAME].some((form) => form.test(host)))
    return null;
  return `${host} is not on a private network, so the app needs its https:// address`;
}
