/**
 * @typedef {object} PageListeners
 * @property {(data: string) => void} onMessage The page called `postToApp`.
 * @property {(url: string) => void} onNavigation Main frame only.
 * @property {(request: {url: string, headers: object}) => void} onRequest
 * @property {(error: Error) => void} onPageError
 */

async function createEntry(context, startScript) {
  const page = await context.newPage();
  const entry = {page, startScript, listeners: null};
  await page.exposeFunction('postToApp', data =>
    entry.listeners?.onMessage(data),
  );
  await page.addInitScript(startScript);
  page.on('framenavigated', frame => {
    if (frame === page.mainFrame()) {
      entry.listeners?.onNavigation(page.url());
    }
  });
  page.on('request', request =>
    entry.listeners?.onRequest({
      url: request.url(),
      headers: request.headers(),
    }),
  );
  page.on('pageerror', error => entry.listeners?.onPageError(error));
  return entry;
}

/**
 * Reuses pages, since starting a renderer costs more than most tests.
 *
 * @param {import('playwright-core').BrowserContext} context
 * @param {string} blankUrl Shown by a page that is not in use.
 */
export function createPagePool(context, blankUrl) {
  const entries = [];

  return {
    /**
     * @param {string} startScript Runs at document start in every frame.
     * @param {PageListeners} listeners
     * @returns {Promise<import('playwright-core').Page>}
     */
    async acquirePage(startScript, listeners) {
      let entry = entries.find(
        item => !item.listeners && item.startScript === startScript,
      );
      if (!entry) {
        entry = await createEntry(context, startScript);
        entries.push(entry);
      }
      entry.listeners = listeners;
      return entry.page;
    },

    async releasePages() {
      for (const entry of entries.filter(({listeners}) => listeners)) {
        entry.listeners = null;
        await entry.page.goto(blankUrl);
      }
    },
  };
}
