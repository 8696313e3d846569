const sessionsByPage = new WeakMap();

/** Sends a DevTools command. A page has one session, because a second one clears the overrides on reload. */
async function sendDevtoolsCommand(page, method, parameters) {
  if (!sessionsByPage.has(page)) sessionsByPage.set(page, await page.context().newCDPSession(page));
  return sessionsByPage.get(page).send(method, parameters);
}

module.exports = { sendDevtoolsCommand };
