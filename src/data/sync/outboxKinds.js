import { liveShareOutboxKinds } from '../liveShares/outboxKinds';
import { mediaOutboxKinds } from '../media/outboxKinds';
import { planOutboxKinds } from '../plans/outboxKinds';
import { postOutboxKinds } from '../posts/outboxKinds';
import { sessionOutboxKinds } from '../sessions/outboxKinds';
import { treatCacheOutboxKinds } from '../treatCaches/outboxKinds';

/** Every domain's entry kinds. Their names are stored on the phone, so a name never changes. */
export const outboxKinds = {
  ...liveShareOutboxKinds,
  ...mediaOutboxKinds,
  ...planOutboxKinds,
  ...postOutboxKinds,
  ...sessionOutboxKinds,
  ...treatCacheOutboxKinds,
};
