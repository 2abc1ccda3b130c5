const which = require('which');

// The headless shell opens a page at a fraction of the full browser's cost.
const COMMAND_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Returns the browser that CHROMIUM_PATH names, or the first one on PATH, or undefined. */
exports.findChromium = function findChromium() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : COMMAND_NAMES;
  return candidates.map(name => which.sync(name, { nothrow: true })).find(Boolean);
};
