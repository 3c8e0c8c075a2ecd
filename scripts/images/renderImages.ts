import {chromium} from '@playwright/test';
import {execSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

export interface ImageDefinition {
  path: string;
  /** Width and height in CSS pixels. */
  size: number;
  scale: number;
  /** Centred on a transparent page. */
  html: string;
}

const FONT_PATHS = {
  'PretendardStd-Bold': 'assets/fonts/PretendardStd-Bold.otf',
  MaterialDesignIcons:
    'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
};

function buildPageHtml(): string {
  const fontFaces = Object.entries(FONT_PATHS).map(
    ([family, path]) =>
      `@font-face{font-family:"${family}";src:url(data:font/otf;base64,${readFileSync(path, 'base64')})}`,
  );
  return `<!doctype html><style>${fontFaces.join('')}
    body{margin:0;height:100vh;display:grid;place-items:center}</style>`;
}

export async function renderImages(images: ImageDefinition[]): Promise<void> {
  const browser = await chromium.launch({
    executablePath:
      process.env.CHROMIUM_PATH ?? execSync('command -v chromium', {encoding: 'utf8'}).trim(),
  });
  for (const scale of new Set(images.map(image => image.scale))) {
    const page = await browser.newPage({deviceScaleFactor: scale});
    await page.setContent(buildPageHtml());
    for (const image of images.filter(other => other.scale === scale)) {
      await page.setViewportSize({width: image.size, height: image.size});
      await page.evaluate(html => {
        document.body.innerHTML = html;
      }, image.html);
      await page.screenshot({path: image.path, omitBackground: true});
    }
  }
  await browser.close();
}
