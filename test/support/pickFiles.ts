import type { Page } from '@playwright/test';

/** Chooses files through the attachment field's file picker. */
export async function pickFiles(
  page: Page,
  contentsByName: Record<string, Buffer>,
  buttonName = 'File',
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName, exact: true }).click(),
  ]);
  await chooser.setFiles(
    Object.entries(contentsByName).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'application/octet-stream',
    })),
  );
}
