import { createApiClient } from '../data/createApiClient';
import { openQueryCache } from '../data/queryCache';
import { openSync } from '../data/sync/openSync';
import { createRecorder } from '../recording/createRecorder';
import { createRideDraft } from '../recording/rideDraft';

/** Creates and connects the objects that live for as long as one user is signed in. */
export async function createUserRuntime({ services, auth, i18n, userId }) {
  const tokenSource = auth.createTokenSource(userId);
  const api = createApiClient({ services, tokenSource });
  const queryCache = await openQueryCache({ keyValueStorage: services.keyValueStorage, userId });
  const core = { services, i18n, userId, tokenSource, api, queryClient: queryCache.queryClient };

  const recorder = createRecorder(core);
  await recorder.restore();
  const sync = await openSync({ ...core, recorder });
  const rideDraft = createRideDraft({ ...core, recorder, sessionDefaults: sync.sessionDefaults });

  async function dispose() {
    rideDraft.dispose();
    await recorder.dispose();
    await sync.dispose();
    queryCache.dispose();
  }

  return { ...core, recorder, rideDraft, sync, dispose };
}
