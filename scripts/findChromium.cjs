const which = require('which');

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the browser that CHROMIUM_PATH names, or the first one on PATH, or undefined. */
exports.findChromium = function findChromium() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : COMMAND_NAMES;
  return candidates.map(name => which.sync(name, { nothrow: true })).find(Boolean);
};
