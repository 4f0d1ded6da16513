import type { Page } from '@playwright/test';

/** Cuts the page's network. The app's own files still load, as they do from a device's bundle. */
export async function goOffline(page: Page): Promise<void> {
  const { origin } = new URL(page.url());
  await page.route(`${origin}/**`, async route => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      contentType: response.headers.get('content-type') ?? undefined,
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  await page.context().setOffline(true);
}

export function goOnline(page: Page): Promise<void> {
  return page.context().setOffline(false);
}
