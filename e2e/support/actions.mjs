// In the browser, `aria-hidden` covers the screens under the top one and the sheet under an overlay,
// so a role query finds only what a user can reach.

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Presses the buttons with these accessible names, in order. */
export async function pressButtons(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}

/**
 * Waits out the app's double-tap guard. A click waits for it too, but Playwright scrolls its target
 * on each retry.
 */
export function waitForTapGuard(page) {
  return page.waitForTimeout(400);
}

/** Returns the accessible names of the elements that `locator` matches. */
export function listLabels(locator) {
  return locator.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

export async function swipeLeft(page, locator) {
  // Hovering waits until the element can receive input.
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 120, y + height / 2, { steps: 8 });
  await page.mouse.up();
}
