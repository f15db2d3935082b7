import { waitForAnimations } from './animations';

const LONG_PRESS_DURATION_MS = 600;
const POINTER_STEP_COUNT = 12;

async function getCenter(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

// Leaves the mouse button pressed. A positive distancePx swipes to the right.
export async function startSwipe(locator, distancePx) {
    const { mouse } = locator.page();
    await locator.hover();
    const { x, y } = await getCenter(locator);
    await mouse.down();
    await mouse.move(x + distancePx, y, { steps: POINTER_STEP_COUNT });
}

export async function swipeRow(locator, distancePx) {
    await startSwipe(locator, distancePx);
    await locator.page().mouse.up();
}

// Leaves the mouse button pressed. A positive distancePx drags downwards.
export async function startDrag(locator, distancePx) {
    const page = locator.page();
    await locator.hover();
    const { x, y } = await getCenter(locator);
    await page.mouse.down();
    await page.waitForTimeout(LONG_PRESS_DURATION_MS);
    await waitForAnimations(page);
    await page.mouse.move(x, y + distancePx, { steps: POINTER_STEP_COUNT });
    await waitForAnimations(page);
}

export async function dragRowTo(sourceLocator, targetLocator) {
    const page = sourceLocator.page();
    await startDrag(sourceLocator, 0);
    // Measured after the long press, because the library shifts a scrolled list when a drag starts.
    const { x, y } = await getCenter(targetLocator);
    await page.mouse.move(x, y, { steps: POINTER_STEP_COUNT });
    await waitForAnimations(page);
    await page.mouse.up();
}

// edge is the physical side, 'left' or 'right'.
export async function dragSliderToEdge(locator, edge) {
    await locator.hover();
    const { width } = await locator.boundingBox();
    await startSwipe(locator, edge === 'right' ? width / 2 : -width / 2);
    await locator.page().mouse.up();
}
