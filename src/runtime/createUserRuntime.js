import { AppState } from 'react-native';

import { createProgramRunner } from '../classPrograms/createProgramRunner';
import { openProgramSettings } from '../classPrograms/programSettings';
import { createApiClient } from '../data/createApiClient';
import { startLanguageSync } from '../data/me/startAccountFieldSync';
import { createNotificationReceiver } from '../data/notifications/createNotificationReceiver';
import { prefetchPeople } from '../data/people/queries';
import { openQueryCache } from '../data/queryCache';
import { openSync } from '../data/sync/openSync';
import { createRealtimeClient } from '../realtime/createRealtimeClient';
import { createRecorder } from '../recording/createRecorder';
import { createRideDraft } from '../recording/rideDraft';
import { openReminders } from '../reminders/openReminders';
import { createWatchRemote } from '../watch/createWatchRemote';

/** Creates and connects the objects that live for as long as one user is signed in. */
export async function createUserRuntime({ services, auth, i18n, languagePreference, userId }) {
  const tokenSource = auth.createTokenSource(userId);
  const api = createApiClient({ services, tokenSource });
  const queryCache = await openQueryCache({ keyValueStorage: services.keyValueStorage, userId });
  const core = { services, i18n, userId, tokenSource, api, queryClient: queryCache.queryClient };

  const recorder = createRecorder(core);
  await recorder.restore();
  const sync = await openSync({ ...core, recorder });
  const { sessionDefaults } = sync;
  const programSettings = await openProgramSettings(core);
  const reminders = await openReminders({ ...core, outbox: sync.outbox });
  const programRunner = createProgramRunner({ ...core, recorder, programSettings });
  const rideDraft = createRideDraft({ ...core, recorder, sessionDefaults, programSettings });
  const watchRemote = createWatchRemote({
    ...core,
    appState: AppState,
    recorder,
    rideDraft,
    programRunner,
  });
  const realtime = createRealtimeClient(core);
  const notificationReceiver = createNotificationReceiver({ ...core, realtime });
  const stopLanguageSync = startLanguageSync({ ...core, languagePreference });
  prefetchPeople(core);

  async function dispose() {
    stopLanguageSync();
    notificationReceiver.dispose();
    realtime.dispose();
    watchRemote.dispose();
    rideDraft.dispose();
    programRunner.dispose();
    await recorder.dispose();
    await reminders.dispose();
    await sync.dispose();
    queryCache.dispose();
  }

  return {
    ...core,
    recorder,
    rideDraft,
    sync,
    programSettings,
    programRunner,
    realtime,
    notificationReceiver,
    dispose,
  };
}
