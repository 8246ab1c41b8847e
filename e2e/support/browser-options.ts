import which from 'which';

/** The headless shell comes first, because it draws no browser window and so runs faster. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const DISABLED_FEATURES = [
  // Each of these starts a renderer process that no test uses, in every context.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // The switch replaces Playwright's own list, so this repeats its entries that affect input or contact a server.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromiumPath() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export const BROWSER_OPTIONS = {
  executablePath: findChromiumPath(),
  args: [
    // Software WebGL, for MapLibre on a machine without a GPU.
    '--enable-unsafe-swiftshader',
    // Compositing whole pages through the software GPU is slower than without one.
    '--disable-gpu-compositing',
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
    '--disable-quic',
    '--disable-sync',
  ],
};

export const PHONE_PAGE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-IE',
};

export const CONSOLE_PAGE_OPTIONS = {
  viewport: { width: 1440, height: 900 },
  locale: 'en-IE',
};
