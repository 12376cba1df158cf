import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, 'output');

/** In ascending order, each with the safe area of an iPhone of that size. */
const PHONE_SIZES = [
  { width: 320, height: 568, insets: '20px 0 0' },
  { width: 390, height: 844, insets: '47px 0 34px' },
  { width: 430, height: 932, insets: '59px 0 34px' },
] as const;

const BROWSER_SIZES = [
  { width: 800, height: 600 },
  { width: 1280, height: 800 },
] as const;

/** Returns whether every image has loaded. A lazy one that is out of view would never start. */
function loadAllImages(): boolean {
  const images = [...document.images];
  for (const image of images) image.loading = 'eager';
  return images.every((image) => image.complete);
}

async function waitUntilDrawn(page: Page): Promise<void> {
  // A resize takes one frame to measure and another to lay out, and can request larger artwork.
  for (let frameIndex = 0; frameIndex < 4; frameIndex++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await expect.poll(() => page.evaluate(loadAllImages)).toBe(true);
}

/** Returns whether any view moved. */
function scrollViews(page: Page, edge: 'start' | 'end'): Promise<boolean> {
  return page.evaluate((isEnd) => {
    const root = document.querySelector('[aria-modal=true]') ?? document;
    const views = [...root.querySelectorAll('div, section')].filter(
      (view) =>
        view.scrollHeight > view.clientHeight && getComputedStyle(view).overflowY === 'auto',
    );
    for (const view of views) view.scrollTop = isEnd ? view.scrollHeight : 0;
    return views.length > 0;
  }, edge === 'end');
}

async function saveImage(page: Page, directoryName: string, name: string): Promise<void> {
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, directoryName, `${name}.png`),
    animations: 'disabled',
  });
}

/** Saves the page, and the end of its content too if that needs scrolling. */
async function saveImages(page: Page, directoryName: string, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await scrollViews(page, 'start');
  await waitUntilDrawn(page);
  await saveImage(page, directoryName, name);

  if (await scrollViews(page, 'end')) {
    await waitUntilDrawn(page);
    await saveImage(page, directoryName, `${name}.end`);
    await scrollViews(page, 'start');
  }
}

async function resizePhone(page: Page, size: (typeof PHONE_SIZES)[number]): Promise<void> {
  await page.setViewportSize(size);
  // The app reads the insets from this element's padding, when the padding's transition ends.
  await page.locator('body > [style*="safe-area-inset"]').evaluate(async (element, insets) => {
    const style = document.head.appendChild(document.createElement('style'));
    style.textContent = `html body > [style*='safe-area-inset'] { padding: ${insets} !important; }`;
    await Promise.all(element.getAnimations().map((animation) => animation.finished));
  }, size.insets);
}

export async function capturePhone(page: Page, name: string): Promise<void> {
  for (const size of PHONE_SIZES) {
    await resizePhone(page, size);
    await saveImages(page, `phone-${size.width}`, name);
  }
  await resizePhone(page, PHONE_SIZES[1]);
}

/** Keeps the size, for a state that a resize would end, such as a gesture. */
export function captureGesture(page: Page, name: string): Promise<void> {
  return saveImage(page, `phone-${page.viewportSize()?.width}`, name);
}

export async function captureBrowser(page: Page, name: string): Promise<void> {
  for (const size of BROWSER_SIZES) {
    await page.setViewportSize(size);
    await saveImages(page, `browser-${size.width}`, name);
  }
}

export function captureCompanion(page: Page, name: string): Promise<void> {
  return saveImages(page, 'companion', name);
}
