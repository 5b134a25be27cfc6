import path from 'node:path';

import type { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';

const TRANSITION_DURATION_MS = 500;
const MAX_PAGE_COUNT = 4;

/** Runs in the page. Returns each text that crosses the phone's sides or its own element's. */
function findOverflowingTexts(phone: Element) {
  const phoneBounds = phone.getBoundingClientRect();
  return [...phone.querySelectorAll('[dir="auto"]:not([data-testid="system-label"]), input')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      const isOutsidePhone = left < phoneBounds.left - 1 || right > phoneBounds.right + 1;
      return width > 0 && (isOutsidePhone || element.scrollWidth > element.clientWidth + 1);
    })
    .map((element) => element.textContent);
}

/** Runs in the page. Returns each word that wraps onto a second line. */
function findBrokenWords(phone: Element) {
  const walker = document.createTreeWalker(phone, NodeFilter.SHOW_TEXT);
  const brokenWords: string[] = [];
  while (walker.nextNode()) {
    for (const match of walker.currentNode.textContent.matchAll(/[\p{L}\d.,’]+/gu)) {
      const range = new Range();
      range.setStart(walker.currentNode, match.index);
      range.setEnd(walker.currentNode, match.index + match[0].length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineTops.size > 1) brokenWords.push(match[0]);
    }
  }
  return brokenWords;
}

/** Runs in the page. Scrolls the visible content to page `pageIndex`, and returns whether it moved. */
function scrollToPage(phone: Element, pageIndex: number) {
  const scrollView = [...phone.querySelectorAll('div')].findLast(
    (element) =>
      element.scrollHeight > element.clientHeight + 1 &&
      getComputedStyle(element).overflowY === 'auto',
  );
  if (!scrollView) return false;
  const previousOffset = scrollView.scrollTop;
  scrollView.scrollTop = pageIndex * scrollView.clientHeight;
  return scrollView.scrollTop !== previousOffset;
}

async function saveScreenshot(app: AppDriver, fileName: string) {
  await app.phone.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY, fileName) });
}

/** Enlarged text needs several pages, which are saved as `<baseName>.page-<number>.png`. */
async function saveScrolledPages(app: AppDriver, baseName: string) {
  for (let pageIndex = 1; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    if (!(await app.phone.evaluate(scrollToPage, pageIndex))) break;
    await saveScreenshot(app, `${baseName}.page-${pageIndex + 1}.png`);
  }
  await app.phone.evaluate(scrollToPage, 0);
}

/** Saves the phone's screen as `<name>.<project>.png`, and fails on overflow or a broken word. */
export async function captureScreenshot(app: AppDriver, name: string) {
  await app.page.waitForTimeout(TRANSITION_DURATION_MS);
  const baseName = `${name}.${test.info().project.name}`;
  await saveScreenshot(app, `${baseName}.png`);
  expect
    .soft(await app.phone.evaluate(findOverflowingTexts), `overflow in ${baseName}`)
    .toEqual([]);
  expect.soft(await app.phone.evaluate(findBrokenWords), `broken word in ${baseName}`).toEqual([]);
  if (app.options.fontScale > 1) await saveScrolledPages(app, baseName);
}
