import { createApiClient } from '../data/createApiClient';
import { openQueryCache } from '../data/queryCache';
import { createRecorder } from '../recording/createRecorder';

/** Creates and connects the objects that live for as long as one user is signed in. */
export async function createUserRuntime({ services, auth, i18n, userId }) {
  const tokenSource = auth.createTokenSource(userId);
  const api = createApiClient({ services, tokenSource });
  const queryCache = await openQueryCache({ keyValueStorage: services.keyValueStorage, userId });
  const core = { services, i18n, userId, tokenSource, api, queryClient: queryCache.queryClient };

  const recorder = createRecorder(core);
  await recorder.restore();

  async function dispose() {
    await recorder.dispose();
    queryCache.dispose();
  }

  return { ...core, recorder, dispose };
}
