import type { Page } from '@playwright/test';
import type Axe from 'axe-core';
import { en } from '../../../src/i18n/locales/en';

declare const axe: typeof Axe;

const AXE_PATH = require.resolve('axe-core/axe.min.js');
const COLOR_RULES = ['color-contrast'];
const FAILING_IMPACTS = ['serious', 'critical'];

/** i18next shows a missing key as its path, such as `inbox.title`. */
const KEY_ROOTS = Object.values(en).flatMap(Object.keys);
const UNTRANSLATED_PATTERN = new RegExp(
  String.raw`(^|\s)(${KEY_ROOTS.join('|')})(\.\w+)+(?<!\.pdf|\.jpg|\.png|\.csv|\.eml)(\s|$)|\{\{|\$t\(|\b(undefined|null|NaN)\b|\[object `,
);

export async function injectAxe(page: Page): Promise<void> {
  await page.addScriptTag({ path: AXE_PATH });
}

/** Serious and critical violations. Call `injectAxe` first. */
export async function findAxeFaults(
  page: Page,
  rules: 'all' | 'color',
): Promise<string[]> {
  const options: Axe.RunOptions = {
    iframes: false,
    preload: false,
    resultTypes: ['violations'],
    ...(rules === 'color' && { runOnly: COLOR_RULES }),
  };
  const violations = await page.evaluate(
    async runOptions => (await axe.run(runOptions)).violations,
    options,
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

/** Visible texts and labels that hold a translation key, a placeholder or a missing value. */
export async function findUntranslatedTexts(page: Page): Promise<string[]> {
  const texts = await page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...[...document.querySelectorAll('[aria-label]')].map(
      element => element.ariaLabel ?? '',
    ),
  ]);
  return texts
    .filter(text => UNTRANSLATED_PATTERN.test(text))
    .map(text => `untranslated: ${text}`);
}

/** Texts and controls that reach past the side of the window or of a clipping parent, outside a horizontal scroll view. */
export function findSidewaysOverflows(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const tolerance = 1;
    const elements = document.querySelectorAll(
      '[dir="auto"], button, input, [tabindex="0"]',
    );
    return [...elements]
      .filter(element => {
        if (
          !element.checkVisibility() ||
          element.closest('[aria-hidden="true"]')
        ) {
          return false;
        }
        let parent = element.parentElement;
        while (parent && getComputedStyle(parent).overflowX === 'visible') {
          parent = parent.parentElement;
        }
        if (parent && getComputedStyle(parent).overflowX !== 'hidden') {
          return false;
        }
        const bounds = (parent ?? document.body).getBoundingClientRect();
        const { left, right } = element.getBoundingClientRect();
        return (
          left < Math.max(bounds.left, 0) - tolerance ||
          right > Math.min(bounds.right, innerWidth) + tolerance
        );
      })
      .map(element => `overflow: ${element.ariaLabel ?? element.textContent}`);
  });
}
