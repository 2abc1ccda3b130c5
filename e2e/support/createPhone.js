import { createI18n } from '../../src/i18n/createI18n';
import { API_URL, PREVIEW_URL } from './addresses';
import { skipCelebrations } from './awards';

const NOTCHED_INSETS = { top: 47, bottom: 34 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0 };
const SERVER_ERROR = { code: 'internal_error', message: 'Injected failure', details: null };

/** Wraps a page in the actions of a rider and of the phone's surroundings. */
export async function createPhone(page, language) {
  const { t } = createI18n(language);
  const insets = page.viewportSize().height > 800 ? NOTCHED_INSETS : STATUS_BAR_INSETS;
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });

  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });

  return {
    page,
    language,
    t,
    getByRole,
    /** Matches only on the screen in front: screens below it stay in the page. */
    getByText: text =>
      page
        .getByText(text, { exact: true })
        .and(page.locator(':visible:not([aria-hidden="true"] *)')),
    pressButton: name => getByRole('button', name).click(),
    chooseOption: name => getByRole('radio', name).click(),
    fillField: (name, text) =>
      page
        .getByLabel(name, { exact: true })
        .and(page.locator('input:visible, textarea:visible'))
        .last()
        .fill(text),
    openTab: name => getByRole('tab', t(`common.tabs.${name}`)).click(),
    openLink: path =>
      page.evaluate(url => window.preview.services.deepLinks.emitUrl(url), `hovtakt://${path}`),

    /** Starts the app, signed in if `account` is given. */
    async launch(account) {
      if (account) {
        await skipCelebrations(account);
        await page.addInitScript(
          keychain => {
            if (!sessionStorage.getItem('hasLaunched')) {
              sessionStorage.setItem('hasLaunched', 'true');
              localStorage.setItem('keychain', keychain);
            }
          },
          JSON.stringify({ formatVersion: 1, ...account.tokens }),
        );
      }
      await page.goto(PREVIEW_URL);
      await page
        .getByRole(account ? 'tab' : 'heading', { includeHidden: true })
        .first()
        .waitFor();
    },
    /** Waits until the query cache, which is stored once a second, holds `text`. */
    waitUntilCached: text =>
      page.waitForFunction(
        value =>
          Object.entries(localStorage).some(
            ([key, json]) => key.endsWith('queryCache') && json.includes(value),
          ),
        text,
      ),
    /** Kills the app and starts it again. */
    restart: () => page.reload(),
    setOnline: isOnline =>
      page.evaluate(value => window.preview.services.networkStatus.setOnline(value), isOnline),
    /** Sets any of `speedMs`, `hasSignal` and `clockRate` (0 stops the app's clock). */
    configureSimulation: settings =>
      page.evaluate(values => Object.assign(window.preview.simulation.settings, values), settings),
    /** Rides `{durationS, speedMs}` without waiting. */
    advanceRide: leg => page.evaluate(value => window.preview.simulation.advanceRide(value), leg),

    /** Answers the photo or document picker that `openPicker` opens with Playwright `files`. */
    async chooseFiles(openPicker, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await chooser.setFiles(files);
    },
    /** Leaves API requests that match the glob `path` unanswered. */
    stallRequests: path => page.route(API_URL + path, () => {}),
    failRequests: path =>
      page.route(API_URL + path, route => route.fulfill({ status: 500, json: SERVER_ERROR })),
  };
}
