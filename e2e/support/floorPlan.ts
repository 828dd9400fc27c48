import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const GESTURE_STEP_COUNT = 12;
/** Longer than the velocity tracker's window, so that the release causes no fling. */
const HOLD_BEFORE_RELEASE_MS = 150;

export function getPins(page: Page): Locator {
  return page.getByTestId('hall-map').getByRole('img', { name: /^Booth / });
}

export function getPin(page: Page, boothLabel: string): Locator {
  const name = new RegExp(`^Booth ${boothLabel}(,|$)`);
  return page.getByTestId('hall-map').getByRole('img', { name });
}

export function getHallImage(page: Page): Locator {
  return page.getByTestId('hall-image');
}

/** Returns the bounding box once animations have stopped moving it. */
export async function getSettledBox(
  locator: Locator,
): Promise<Point & { width: number; height: number }> {
  await locator.waitFor();
  return locator.evaluate(async element => {
    const requiredFrameCount = 10;
    let previousBox = '';
    for (let frameCount = 0; frameCount < requiredFrameCount; frameCount++) {
      await new Promise(requestAnimationFrame);
      const box = JSON.stringify(element.getBoundingClientRect());
      frameCount = box === previousBox ? frameCount : 0;
      previousBox = box;
    }
    return JSON.parse(previousBox);
  });
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getSettledBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns where a pin stands on the hall image, in fractions of the image. */
export async function getPlanPosition(pin: Locator): Promise<Point> {
  const center = await getCenter(pin);
  const image = await getSettledBox(getHallImage(pin.page()));
  return {
    x: (center.x - image.x) / image.width,
    y: (center.y - image.y) / image.height,
  };
}

/** Waits until the plan's image has loaded and the map takes touches. */
export async function waitForMap(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Zoom in' }).waitFor();
}

export async function tapPin(page: Page, boothLabel: string): Promise<void> {
  await waitForMap(page);
  const { x, y } = await getCenter(getPin(page, boothLabel));
  await page.touchscreen.tap(x, y);
}

async function performGesture(
  page: Page,
  getTouchPoints: (progress: number) => Point[],
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(step / GESTURE_STEP_COUNT),
    });
  }
  await page.waitForTimeout(HOLD_BEFORE_RELEASE_MS);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

/** Spreads two fingers symmetrically about `focalPoint`. */
export function pinchOut(page: Page, { x, y }: Point): Promise<void> {
  return performGesture(page, progress => {
    const radius = 20 + 80 * progress;
    return [
      { x, y: y - radius },
      { x, y: y + radius },
    ];
  });
}

export function dragFinger(page: Page, from: Point, to: Point): Promise<void> {
  return performGesture(page, progress => [
    {
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    },
  ]);
}
