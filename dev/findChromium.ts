import which from 'which';

/** The browser for Playwright: `CHROMIUM_PATH`, or else `chromium` on the `PATH`. */
export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium');
}
