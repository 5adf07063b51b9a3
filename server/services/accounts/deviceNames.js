/** "Firefox on Ubuntu", or undefined for a caller that is no browser. */
export async function browserName(userAgent = '') {
  // Loaded at the first sign-in, since an idle server has no use for its tables.
  const { default: parse } = await import('ua-parser-js');
  const { browser, os } = parse(userAgent);
  return browser.name && [browser.name, os.name].filter(Boolean).join(' on ');
}
