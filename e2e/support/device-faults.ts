import type { Page } from '@playwright/test';

/** Makes each render that formats a number throw, until the returned function is called. */
export async function breakRendering(page: Page): Promise<() => Promise<void>> {
  const originalDescriptor = await page.evaluateHandle(() => {
    const { prototype } = Intl.NumberFormat;
    const descriptor = Object.getOwnPropertyDescriptor(prototype, 'format')!;
    Object.defineProperty(prototype, 'format', { value: undefined });
    return descriptor;
  });
  return () =>
    originalDescriptor.evaluate(
      (descriptor) => void Object.defineProperty(Intl.NumberFormat.prototype, 'format', descriptor),
    );
}

/** Overwrites each value in the account's `storeName` with text that is not JSON. */
export function corruptStorage(
  page: Page,
  accountId: string,
  storeName: 'records' | 'chunks',
): Promise<void> {
  return page.evaluate(
    ([databaseName, name]) =>
      new Promise<void>((resolve) => {
        const opening = indexedDB.open(databaseName);
        opening.onsuccess = () => {
          const transaction = opening.result.transaction(name, 'readwrite');
          const store = transaction.objectStore(name);
          const reading = store.getAll();
          reading.onsuccess = () => {
            for (const row of reading.result) store.put({ ...row, value: '{' });
          };
          transaction.oncomplete = () => resolve(opening.result.close());
        };
      }),
    [`regnal-${accountId}`, storeName] as const,
  );
}
