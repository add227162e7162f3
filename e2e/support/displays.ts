import type { Page } from '@playwright/test';

/** A phone's screen and its accessibility settings. */
export interface Display {
  /** Ends the file name of each capture. */
  name: string;
  width: number;
  height: number;
  fontScale: number;
  isMotionReduced: boolean;
}

const MIN_WIDTH_WITH_NOTCH = 375;
const NOTCH_INSETS = { top: 47, bottom: 34 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0 };

/** The displays that the variables SIZE, FONT_SCALE and MOTION select. */
export function listDisplays(): Display[] {
  const { SIZE = '390x844,320x568', FONT_SCALE = '1', MOTION } = process.env;
  const isMotionReduced = MOTION === 'reduced';
  return SIZE.split(',').flatMap((size) => {
    const [width = 0, height = 0] = size.split('x').map(Number);
    return FONT_SCALE.split(',')
      .map(Number)
      .map((fontScale) => {
        const textSuffix = fontScale === 1 ? '' : `-text${Math.round(fontScale * 100)}`;
        const name = `${size}${textSuffix}${isMotionReduced ? '-reduced-motion' : ''}`;
        return { name, width, height, fontScale, isMotionReduced };
      });
  });
}

/** Call it before `page.goto`: the app reads these settings when it starts. */
export async function emulateDisplay(page: Page, display: Omit<Display, 'name'>): Promise<void> {
  const { width, height, fontScale, isMotionReduced } = display;
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ reducedMotion: isMotionReduced ? 'reduce' : 'no-preference' });
  await page.addInitScript(
    (scale) => localStorage.setItem('preview.fontScale', String(scale)),
    fontScale,
  );
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: width >= MIN_WIDTH_WITH_NOTCH ? NOTCH_INSETS : STATUS_BAR_INSETS,
  });
}
