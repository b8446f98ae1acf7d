const STEPS = 10;
const RESTING_FRAMES = 10;
const FRAME_SECONDS = 0.016;

async function finger(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const startedAt = Date.now() / 1000;
  // Gestures measure speed by these timestamps, so they do not depend on how fast the machine is.
  return (type, frame = 0, dx = 0, dy = 0) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      timestamp: startedAt + frame * FRAME_SECONDS,
      touchPoints: type === 'touchEnd' ? [] : [{ x: x + width / 2 + dx, y: y + height / 2 + dy }],
    });
}

/** A real touch gesture from the middle of an element, by so many pixels right and down. */
export async function swipe(page, locator, right, down = 0) {
  await locator.waitFor();
  const touch = await finger(page, locator);
  await touch('touchStart');
  for (let step = 1; step <= STEPS; step++)
    await touch('touchMove', step, (right * step) / STEPS, (down * step) / STEPS);
  // The finger rests before it lifts. After a fling the browser would spend the next tap on stopping it.
  await touch('touchEnd', STEPS + RESTING_FRAMES);
}

/** Holds a finger on an element until `outcome` is visible. */
export async function longPress(page, locator, outcome) {
  await locator.waitFor();
  const touch = await finger(page, locator);
  await touch('touchStart');
  await outcome.waitFor();
  await touch('touchEnd', 60);
}
