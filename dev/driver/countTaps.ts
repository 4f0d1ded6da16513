import type { Page } from '@playwright/test';

/** Counts the pointer presses on `page` while `action` runs. `fill` makes none, and `action` must not reload the page. */
export async function countTaps(
  page: Page,
  action: () => Promise<unknown>,
): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => (state.tapCount += 1), {
      capture: true,
    });
    return state;
  });
  await action();
  return counter.evaluate(({ tapCount }) => tapCount);
}
