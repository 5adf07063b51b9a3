/** The next write to `pattern` reaches the server, and its reply never reaches the page. */
export async function loseNextReply(page, pattern) {
  let isLost = false;
  await page.route(pattern, async (route) => {
    if (isLost || route.request().method() === 'GET') return route.fallback();
    isLost = true;
    await route.fetch();
    return route.abort();
  });
}
