const MOVE_COUNT = 10;

/** Starts a touch at the centre of `locator`. Playwright's own touchscreen can only tap. */
export async function startTouch(locator) {
  const page = locator.page();
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  const origin = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [origin]);
  return {
    async moveBy({ x = 0, y = 0 }) {
      for (let index = 1; index <= MOVE_COUNT; index++) {
        const progress = index / MOVE_COUNT;
        await dispatchTouch('touchMove', [{ x: origin.x + x * progress, y: origin.y + y * progress }]);
        await page.evaluate(() => new Promise(requestAnimationFrame));
      }
    },
    endTouch: () => dispatchTouch('touchEnd', []),
  };
}
