import { AppState } from 'react-native';

import { createProgramRunner } from '../classPrograms/createProgramRunner';
import { openProgramSettings } from '../classPrograms/programSettings';
import { createApiClient } from '../data/createApiClient';
import { startLanguageSync } from '../data/me/startAccountFieldSync';
import { createNotificationReceiver } from '../data/notifications/createNotificationReceiver';
import { prefetchPeople } from '../data/people/queries';
import { openQueryCache } from '../data/queryCache';
import { openSync } from '../data/sync/openSync';
import { openLiveShare } from '../liveShare/openLiveShare';
import { createRealtimeClient } from '../realtime/createRealtimeClient';
import { createRecorder } from '../recording/createRecorder';
import { createRideDraft } from '../recording/rideDraft';
import { openReminders } from '../reminders/openReminders';
import { createTreatCacheMonitor } from '../treatCaches/createTreatCacheMonitor';
import { createWatchRemote } from '../watch/createWatchRemote';
import { createDisposableStack } from './createDisposableStack';

async function createUserObjects(
  { services, auth, i18n, languagePreference, userId },
  addDisposable,
) {
  const tokenSource = auth.createTokenSource(userId);
  const api = createApiClient({ services, tokenSource });
  const { keyValueStorage } = services;
  const { queryClient } = addDisposable(await openQueryCache({ keyValueStorage, userId }));
  const core = { services, i18n, userId, tokenSource, api, queryClient };

  const recorder = addDisposable(createRecorder(core));
  await recorder.restore();
  const sync = addDisposable(await openSync({ ...core, recorder }));
  const { outbox, sessionDefaults } = sync;
  const programSettings = await openProgramSettings(core);
  addDisposable(await openReminders({ ...core, outbox }));

  const realtime = addDisposable(createRealtimeClient(core));
  const notificationReceiver = addDisposable(createNotificationReceiver({ ...core, realtime }));

  const rideCore = { ...core, recorder, outbox, programSettings };
  const programRunner = addDisposable(createProgramRunner(rideCore));
  const rideDraft = addDisposable(createRideDraft({ ...rideCore, sessionDefaults }));
  const treatCacheMonitor = addDisposable(createTreatCacheMonitor({ ...rideCore, programRunner }));
  const liveShare = addDisposable(await openLiveShare({ ...rideCore, realtime }));
  addDisposable(createWatchRemote({ ...rideCore, appState: AppState, rideDraft, programRunner }));

  addDisposable({ dispose: startLanguageSync({ ...core, languagePreference }) });
  prefetchPeople(core);

  return {
    ...core,
    recorder,
    rideDraft,
    sync,
    programSettings,
    programRunner,
    realtime,
    notificationReceiver,
    treatCacheMonitor,
    liveShare,
  };
}

/** Creates and connects the objects that live for as long as one user is signed in. */
export async function createUserRuntime(options) {
  const { addDisposable, dispose } = createDisposableStack();
  try {
    return { ...(await createUserObjects(options, addDisposable)), dispose };
  } catch (error) {
    // A retry must not share the user's files with the objects of this attempt.
    await dispose();
    throw error;
  }
}
