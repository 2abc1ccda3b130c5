import { QueryClient } from '@tanstack/react-query';

import { createFakeClock } from '../../dev/fakes/clock';
import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { createAuth } from '../../src/auth/createAuth';
import { createApiClient } from '../../src/data/createApiClient';
import { openSync } from '../../src/data/sync/openSync';
import { createI18n } from '../../src/i18n/createI18n';
import { createRecorder } from '../../src/recording/createRecorder';

// The fake clock runs ahead of the server's, which refuses a ride that starts in the future.
const CLOCK_START_MS = Date.parse('2025-01-01T08:00:00Z');

const blockForever = () => new Promise(() => {});

async function launchApp(services) {
  const { secureStorage } = services;
  const auth = createAuth({ secureStorage, publicApi: createApiClient({ services }) });
  await auth.restore();
  const { userId } = auth.store.getState();
  const core = {
    services,
    userId,
    i18n: createI18n('sv'),
    api: createApiClient({ services, tokenSource: auth.createTokenSource(userId) }),
    queryClient: new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, retry: 0 } } }),
  };
  const recorder = createRecorder(core);
  await recorder.restore();
  return { services, auth, recorder, sync: await openSync({ ...core, recorder }) };
}

/**
 * Launches the app on `phone`'s storage and runs `driveApp(app)`. Resolves to `finished`, or to
 * `killed`, after which none of that launch's writes or requests start or return.
 */
export function runAppProcess({ phone, apiUrl, faultInjector, driveApp }) {
  return new Promise((resolve, reject) => {
    let isKilled = false;

    async function passKillPoint() {
      isKilled ||= faultInjector.drawFault('appKill');
      if (isKilled) {
        resolve('killed');
        await blockForever();
      }
    }

    function addKillPoints(operation) {
      return async (...parameters) => {
        await passKillPoint();
        return operation(...parameters).finally(passKillPoint);
      };
    }

    const { fileStorage, secureStorage } = phone;
    const services = {
      ...createFakeDeviceServices(),
      config: { apiUrl },
      clock: createFakeClock(CLOCK_START_MS),
      transport: { httpAdapter: addKillPoints(faultInjector.httpAdapter) },
      secureStorage: { ...secureStorage, write: addKillPoints(secureStorage.write) },
      fileStorage: {
        ...fileStorage,
        writeText: addKillPoints(fileStorage.writeText),
        appendText: addKillPoints(fileStorage.appendText),
        importFile: addKillPoints(fileStorage.importFile),
        remove: addKillPoints(fileStorage.remove),
      },
    };
    launchApp(services)
      .then(driveApp)
      .then(() => resolve('finished'), reject)
      .finally(() => {
        isKilled = true;
      });
  });
}
