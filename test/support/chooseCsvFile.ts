import type { Locator } from '@playwright/test';

/** Presses `button` and answers the file chooser that it opens. */
export async function chooseCsvFile(
  button: Locator,
  name: string,
  text: string,
): Promise<void> {
  const [chooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}
