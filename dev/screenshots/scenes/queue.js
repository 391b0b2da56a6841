import {
  LONG_TITLE,
  RIGHT_TO_LEFT_TITLE,
  createSampleItem,
  pressButton,
  selectTab,
  startCasting,
} from '../actions.js';

const TOAST_DURATION_MS = 3000;

async function openQueue(page, items) {
  await page.evaluate(
    list => window.beamlet.services.casting.queue.addItems(list),
    items,
  );
  await selectTab(page, 'Queue');
  await page.waitForTimeout(TOAST_DURATION_MS);
}

async function dragPointer(page, locator, offset) {
  const {x, y, width, height} = await locator.boundingBox();
  const start = {x: x + width / 2, y: y + height / 2};
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.waitForTimeout(offset.holdMs);
  await page.mouse.move(start.x + offset.x, start.y + offset.y, {steps: 12});
  await page.mouse.up();
}

export const scenes = {
  async empty({page}) {
    await selectTab(page, 'Queue');
  },

  async playing({page, capture}) {
    await startCasting(page, createSampleItem(page, 'ridge'), 30);
    const names = ['meadow', 'fjords', 'dunes', 'harbour'];
    await openQueue(
      page,
      names.map(name => createSampleItem(page, name)),
    );
    await pressButton(page, 'Reorder Northern Fjords');
    await capture('itemMenu');
    await pressButton(page, 'Close');
    await pressButton(page, 'Clear');
    await capture('clear');
    await pressButton(page, 'Cancel');
  },

  async swiped({page, capture}) {
    await openQueue(page, [
      createSampleItem(page, 'meadow', {title: LONG_TITLE}),
      createSampleItem(page, 'dunes'),
      createSampleItem(page, 'fjords', {
        title: RIGHT_TO_LEFT_TITLE,
        artUrl: null,
      }),
    ]);
    const handle = page.getByLabel('Reorder Dune Walk');
    await handle.scrollIntoViewIfNeeded();
    await dragPointer(page, handle, {x: 0, y: -80, holdMs: 400});
    await capture('dragged');
    await dragPointer(page, page.getByText('Dune Walk'), {
      x: -150,
      y: 0,
      holdMs: 0,
    });
  },

  async failedItem({page}) {
    const uri = new URL('/site/media/expired.mp4', page.url()).href;
    await startCasting(page, createSampleItem(page, 'ridge'));
    await openQueue(page, [
      createSampleItem(page, 'dunes', {uri}),
      createSampleItem(page, 'fjords'),
      createSampleItem(page, 'meadow'),
    ]);
    await page.evaluate(() => {
      window.beamlet.platform.castReceiver.failNextLoad('loadFailed');
      return window.beamlet.services.casting.session.playNext();
    });
  },
};
