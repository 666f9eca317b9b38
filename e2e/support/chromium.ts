import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const names = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const usualPlaces = [
  '/usr/bin/chromium',
  '/snap/bin/chromium',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = names.flatMap((name) => PATH.split(delimiter).map((folder) => join(folder, name)));
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : [...onPath, ...usualPlaces]).find(existsSync);
  if (!found) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its program.');
  return found;
}

const disabledFeatures = [
  // Each new context would render the address bar's popups, at about one CPU second a context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  // Chromium reads only the last --disable-features, so these repeat Playwright's defaults.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const getLaunchOptions = (extraArguments: readonly string[] = []) => ({
  executablePath: findChromium(),
  // Without a GPU, software compositing costs far less CPU time than emulating one.
  args: [
    '--disable-gpu',
    '--disable-software-rasterizer',
    `--disable-features=${disabledFeatures.join(',')}`,
    ...extraArguments,
  ],
});
