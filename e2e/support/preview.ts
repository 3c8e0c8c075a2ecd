import type {Page} from '@playwright/test';

import type {LaunchOptions} from '../../dev/preview/launch';
import type {PreviewControls, PreviewSettings} from '../../dev/preview/previewControls';

export type AppOptions = Partial<LaunchOptions & PreviewSettings>;

/** Opens the app past onboarding, in Bristol with location allowed. `page.reload()` restarts it. */
export async function openApp(page: Page, options: AppOptions = {}): Promise<void> {
  const parameters = Object.entries({onboarded: true, ...options}).map(([name, value]) => [
    name,
    String(value),
  ]);
  await page.goto(`/app.html?${new URLSearchParams(parameters)}`);
}

export async function updateDevice(page: Page, changes: Partial<PreviewSettings>): Promise<void> {
  await page.evaluate(settings => window.waywellPreview.updateSettings(settings), changes);
}

/** What the app has shared, opened and announced. */
export function getDeviceCalls(
  page: Page,
): Promise<Omit<PreviewControls['calls'], 'focusedElements'>> {
  return page.evaluate(() => window.waywellPreview.calls);
}
