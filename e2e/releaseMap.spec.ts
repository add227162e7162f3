/** The map as a release build holds it: loaded from file://, offline, behind the WebView bridge. */
import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { expect, test, type Page } from '@playwright/test';

import { EXPO_ENVIRONMENT } from '../scripts/expoEnvironment';
import type { MapCanvasProps } from '../src/features/map/canvas/MapCanvas';

const EXPORT_TIMEOUT_MS = 300_000;
const PARK_RGB = '205,230,185';
const LINCOLN_PARK = { south: 41.91, west: -87.66, north: 41.93, east: -87.63 };
const CIRCLE = { centerLat: 41.92, centerLng: -87.645, radiusMi: 1 };
const AROUND_CIRCLE = { south: 41.87, west: -87.71, north: 41.97, east: -87.58 };

let outputDirectory: string;

// One worker runs these in order, so the export happens once.
test.describe.configure({ mode: 'default' });
test.use({ offline: true });

test.beforeAll(async () => {
  test.setTimeout(EXPORT_TIMEOUT_MS);
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'dormer-map-'));
  const options = [
    '--platform=android',
    '--dev=false',
    '--entry-file=src/features/map/canvas/MapCanvas.tsx',
    `--bundle-output=${path.join(outputDirectory, 'index.android.bundle')}`,
    `--assets-dest=${path.join(outputDirectory, 'res')}`,
  ];
  await promisify(execFile)('npx', ['expo', 'export:embed', ...options], {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
});

test.afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** Opens the exported page. Returns the arguments of each call of the callback prop `actionName`. */
async function openMap(page: Page, props: Partial<MapCanvasProps>, actionName = 'onPinSelect') {
  const actionCalls: unknown[] = [];
  await page.exposeFunction('receiveMessage', (message: string) => {
    const { data } = JSON.parse(message);
    if (data?.actionId === actionName) actionCalls.push(...data.args);
  });
  const injectedJson = JSON.stringify({
    EXPO_DOM_HOST_OS: 'android',
    initialProps: {
      names: [actionName],
      props: { scheme: 'light', focus: LINCOLN_PARK, ...props },
    },
  });
  await page.addInitScript(`window.ReactNativeWebView = {
    injectedObjectJson: () => ${JSON.stringify(injectedJson)},
    postMessage: (message) => receiveMessage(message),
  }`);
  const pageDirectory = path.join(outputDirectory, 'www.bundle');
  const [pageName = ''] = readdirSync(pageDirectory).filter((name) => name.endsWith('.html'));
  await page.goto(pathToFileURL(path.join(pageDirectory, pageName)).href);
  await page.locator('.leaflet-tile-loaded').first().waitFor();
  return actionCalls;
}

function hasTilePixel(page: Page, rgb: string): Promise<boolean> {
  return page
    .locator('.leaflet-tile-loaded')
    .evaluateAll((tiles: HTMLCanvasElement[], expected) => {
      return tiles.some((tile) => {
        const { data } = tile.getContext('2d')!.getImageData(0, 0, tile.width, tile.height);
        return data.some((_, at) => at % 64 === 0 && data.subarray(at, at + 3).join() === expected);
      });
    }, rgb);
}

async function dragHandle(page: Page, selector: string, offsetX: number) {
  await page.locator(selector).hover();
  const { x, y, width, height } = (await page.locator(selector).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

function createPin(label: string) {
  return {
    id: 'home-1',
    lat: 41.92,
    lng: -87.645,
    isSaved: false,
    label,
    accessibilityLabel: label,
  };
}

test('street tiles are drawn', async ({ page }) => {
  await openMap(page, {});

  await expect.poll(() => hasTilePixel(page, PARK_RGB)).toBe(true);
});

test('labels use the bundled font', async ({ page }) => {
  await openMap(page, {});

  const statuses = await page.evaluate(() => {
    const faces: string[] = [];
    document.fonts.forEach(({ status }) => faces.push(status));
    return faces;
  });
  expect(statuses).toEqual(['loaded', 'loaded']);
});

test('one view loads less than a sixth of the tile files', async ({ page }) => {
  const tileUrls: string[] = [];
  page.on(
    'request',
    (request) => request.url().includes('/tiles/') && tileUrls.push(request.url()),
  );

  await openMap(page, {});

  const fileCount = readdirSync(path.join(outputDirectory, 'www.bundle/map/tiles')).length;
  expect(tileUrls.length).toBeGreaterThan(0);
  expect(tileUrls.length).toBeLessThan(fileCount / 6);
});

test('a tapped pin is reported to the app', async ({ page }) => {
  const selectedIds = await openMap(page, { pins: [createPin('$450K')] });

  await page.getByRole('button', { name: '$450K' }).tap();

  await expect.poll(() => selectedIds).toEqual(['home-1']);
});

test('markup in a pin label stays text', async ({ page }) => {
  await openMap(page, { pins: [createPin('<b>$450K</b>')] });

  await expect(page.locator('.map-pin')).toHaveText('<b>$450K</b>');
});

test('dragging the edge handle resizes the circle in whole miles', async ({ page }) => {
  const circles = await openMap(page, { focus: AROUND_CIRCLE, circle: CIRCLE }, 'onCircleChange');

  await dragHandle(page, '.is-edge', 60);

  await expect.poll(() => circles).toEqual([{ ...CIRCLE, radiusMi: 3 }]);
});

test('dragging the center handle moves the circle', async ({ page }) => {
  const circles = await openMap(page, { focus: AROUND_CIRCLE, circle: CIRCLE }, 'onCircleChange');

  await dragHandle(page, '.is-center', -100);

  await expect
    .poll(() => circles)
    .toMatchObject([{ centerLng: expect.closeTo(-87.714, 2), radiusMi: 1 }]);
});
