import type { Page } from '@playwright/test';

export function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** The URIs of all files in the app's file system. */
export function listDeviceFiles(page: Page): Promise<IDBValidKey[]> {
  return page.evaluate(
    () =>
      new Promise<IDBValidKey[]>(resolve => {
        const opening = indexedDB.open('chancery-files');
        opening.addEventListener('upgradeneeded', () =>
          opening.result.createObjectStore('files'),
        );
        opening.addEventListener('success', () => {
          const reading = opening.result
            .transaction('files')
            .objectStore('files')
            .getAllKeys();
          reading.addEventListener('success', () => resolve(reading.result));
        });
      }),
  );
}
