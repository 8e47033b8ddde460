import { connectDevice, expectSyncStatus } from './support/accountActions';
import {
  grantCamera,
  openAiFeature,
  openWithConsent,
  pickFromGallery,
  recordAiRequests,
  scanDocument,
} from './support/aiActions';
import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/test';

/** Opens the scan screen as a subscriber, and returns a function that reads the account's cloud copy. */
async function openScan(app: AppDriver) {
  const signIn = app.page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/auth/verify'),
    { timeout: 0 },
  );
  await openWithConsent(app, 'scan');
  const { email } = (await signIn).postDataJSON();
  return async () => {
    await expectSyncStatus(app, 'synced');
    return (await connectDevice(email)).records;
  };
}

test('a corrected invoice updates prices and adds purchases', async ({ app }) => {
  const readCloudRecords = await openScan(app);
  await scanDocument(app, 'invoice');
  await app.press('Before VAT');
  await app.press('Check 2 rows');
  await app.press('Confirm');
  await app.press('Check 1 row');
  await app.fill('Pack price', '3.950');
  await app.press('Confirm');

  await app.press('Save');

  const { materials, priceHistory, months } = await readCloudRecords();
  const prices = Object.fromEntries([...materials.values()].map(({ name, packPrice }) => [name, packPrice]));
  expect(prices).toMatchObject({
    'Espresso beans': '10.25',
    Sugar: '1.8',
    Halloumi: '4.9',
    Cardamom: '3.95',
    'Vanilla syrup': '2.5',
  });
  expect(priceHistory.size).toBe(8);
  expect([...months].sort(([left], [right]) => right.localeCompare(left))[0][1].purchaseLines.size).toBe(6);
});

test('a menu reviewed across a restart sets prices in the chosen channel', async ({ app }) => {
  const readCloudRecords = await openScan(app);
  await scanDocument(app, 'menu');
  await app.press('Takeaway');
  await expect(app.getText('1.600 → 1.750')).toBeVisible();
  // As when the system clears the app's cache.
  await app.page
    .locator('img[src^="blob:"]')
    .evaluate((image: HTMLImageElement) => URL.revokeObjectURL(image.src));
  await app.restart();
  await openAiFeature(app, 'scan');
  await expect(app.getText('The photo is no longer on this phone', { exact: false })).toBeVisible();
  await app.press('Check 1 row');
  await app.press('Skip row');

  await app.press('Save');

  const { channelPrices, items } = await readCloudRecords();
  expect(channelPrices.get('flat-white:takeaway')?.price).toBe('1.75');
  expect(channelPrices.has('cheesecake:takeaway')).toBe(false);
  expect([...items.values()].map((item) => item.name)).toContain('Iced americano');
});

test('a sales report shot with the camera fills the units of a channel', async ({ app }) => {
  const readCloudRecords = await openScan(app);
  await grantCamera(app);
  await app.press('Sales report');
  await app.press('Take the photo');
  await app.press('Read this photo');
  await app.press('In-store');

  await app.press('Save');

  const { months } = await readCloudRecords();
  const { saleLines } = [...months].sort(([left], [right]) => right.localeCompare(left))[0][1];
  const units = Object.fromEntries([...saleLines.values()].map((line) => [line.itemId, line.units]));
  expect(units).toEqual({ latte: '412', 'flat-white': '268', karak: '1530', sandwich: '96' });
});

test('only the cropped part of a rotated photo is sent', async ({ app, page }) => {
  await openWithConsent(app, 'scan');
  const requests = recordAiRequests(app);
  await app.press('Supplier invoice');
  await pickFromGallery(app, 'blank');
  const photo = (await page.getByLabel('The scanned photo').boundingBox())!;
  await page.getByLabel('Top left corner').hover();
  await page.mouse.down();
  await page.mouse.move(photo.x + photo.width / 2, photo.y, { steps: 20 });
  await page.mouse.up();
  await app.press('Rotate');

  await app.press('Read this photo');

  await expect(app.getText('Could not read this photo')).toBeVisible();
  const [width, height] = await page.evaluate(async (base64) => {
    const bitmap = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${base64}`)).blob());
    return [bitmap.width, bitmap.height];
  }, requests[0].image);
  // The right half of a 900 × 1000 photo, turned on its side, give or take one step of the drag.
  expect(Math.abs(width - 1000)).toBeLessThan(30);
  expect(Math.abs(height - 450)).toBeLessThan(30);
});

test('the assistant answers from the figures of the app, and only after consent', async ({ app }) => {
  const requests = recordAiRequests(app);
  await app.open({ caseName: 'cafe', isPro: true });
  await openAiFeature(app, 'assistant');
  await app.press('Not now');
  await app.press('See what is shared');
  await app.press('Allow');
  expect(requests).toEqual([]);

  await app.press('How much will I make this month?');

  await expect(app.getText(/projected net profit this month is 476\.864 BHD/)).toBeVisible();
  await expect(app.getText('9 questions left today')).toBeVisible();
});
