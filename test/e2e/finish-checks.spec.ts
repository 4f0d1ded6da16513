import { expect, test } from '@playwright/test';
import {
  findAxeFaults,
  findSidewaysOverflows,
  findUntranslatedTexts,
  injectAxe,
} from '../screens/runner/findFaults';

test('findAxeFaults reports low contrast', async ({ page }) => {
  await page.setContent('<p style="color: #ccc">Faint</p>');
  await injectAxe(page);
  expect(await findAxeFaults(page, 'color')).toEqual([
    expect.stringContaining('color-contrast'),
  ]);
});

test('findUntranslatedTexts reports a key and a placeholder, but no file name', async ({
  page,
}) => {
  await page.setContent(
    '<p>inbox.title</p><p>Due {{date}}</p><p>letter.pdf</p>',
  );
  expect(await findUntranslatedTexts(page)).toEqual([
    'untranslated: inbox.title',
    'untranslated: Due {{date}}',
  ]);
});

test('findSidewaysOverflows reports a clipped button, but none in a scroll view', async ({
  page,
}) => {
  await page.setContent(`
    <style>div { width: 100px } button { width: 200px }</style>
    <div style="overflow-x: hidden"><button>Clipped</button></div>
    <div style="overflow-x: auto"><button>Scrolled</button></div>
  `);
  expect(await findSidewaysOverflows(page)).toEqual(['overflow: Clipped']);
});
