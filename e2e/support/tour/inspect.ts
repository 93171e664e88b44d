import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from '../fixtures';

const SIZES = {
  '320': { width: 320, height: 640 },
  '390': { width: 390, height: 844 },
  desktop: { width: 1280, height: 800 },
};

export interface Look {
  scheme: 'light' | 'dark';
  size: keyof typeof SIZES;
}

const { SCREENSHOT_DIR, TOUR_LOOKS = '' } = process.env;
const EVERY_LOOK = (['light', 'dark'] as const)
  .flatMap((scheme) => (['320', '390', 'desktop'] as const).map((size) => ({ scheme, size })))
  .filter(({ scheme, size }) => new RegExp(TOUR_LOOKS).test(`${scheme}-${size}`));

export async function wear(page: Page, { scheme, size }: Look): Promise<void> {
  await page.emulateMedia({ colorScheme: scheme });
  await page.setViewportSize(SIZES[size]);
  // A list measures its rows in one frame and places them in the next.
  await page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
  });
}

/** Runs in the page. The words that stick out of the screen or of their box, except in strips that scroll sideways. */
function spilledText(): string[] {
  function spills(element: Element): boolean {
    const { left, right } = element.getBoundingClientRect();
    for (let box = element.parentElement; box; box = box.parentElement) {
      const { overflowX, display } = getComputedStyle(box);
      if (overflowX === 'auto' || overflowX === 'scroll') return false;
      const edges = box.getBoundingClientRect();
      // Controls at the edge of a row reach 10 px past it, to keep their icon in line with the gutter.
      if (display !== 'contents' && edges.width > 0 && (right > edges.right + 10 || left < edges.left - 10))
        return true;
    }
    return right > innerWidth + 1;
  }
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => getComputedStyle(element).display !== 'inline')
    .filter((element) => element.checkVisibility({ visibilityProperty: true }) && spills(element))
    .map((element) => element.textContent.slice(0, 40));
}

async function seriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`);
}

/** Stands in for a phone's text size setting, which leaves icons and avatars as they are. */
export async function enlargeText(page: Page, scale: number): Promise<void> {
  await page.evaluate((by) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea')];
    // Last to first, so that nested text is measured before it inherits a larger size.
    for (const element of elements.filter((each) => !each.closest('[aria-hidden=true]')).reverse()) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${by})`;
      element.style.lineHeight = `calc(${lineHeight} * ${by})`;
    }
  }, scale);
}

/** These states are the same few parts on every screen, so without pictures axe sees them on one of each layout. */
const SHARED_STATES = /^(loading|error|offline)/;
const LAYOUTS = ['home', 'meetups', 'questions/[id]', 'listings/[id]/edit', 'rooms/[id]', 'sign-in'];

/** Checks the open screen in its usual look, and sample content at 1280 px too. With SCREENSHOT_DIR, it pictures every look. */
export async function inspect(page: Page, usual: Look, folder: string, name: string): Promise<void> {
  if (SCREENSHOT_DIR || !SHARED_STATES.test(folder) || LAYOUTS.includes(name))
    expect.soft(await seriousViolations(page), `${folder} ${name} passes axe`).toEqual([]);
  const looks: Look[] = folder.startsWith('sample') ? [usual, { ...usual, size: 'desktop' }] : [usual];
  for (const look of SCREENSHOT_DIR ? EVERY_LOOK : looks) {
    const path = `${folder}-${look.scheme}-${look.size}/${name.replace(/\W+/g, '-')}`;
    if (look !== usual) await wear(page, look);
    if (SCREENSHOT_DIR) await page.screenshot({ path: `${SCREENSHOT_DIR}/${path}.png` });
    expect.soft(await page.evaluate(spilledText), `${path} fits`).toEqual([]);
  }
  if (SCREENSHOT_DIR || looks.length > 1) await wear(page, usual);
}
