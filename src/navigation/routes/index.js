import { accountRoutes } from './account';
import { awardRoutes } from './awards';
import { cacheRoutes } from './caches';
import { challengeRoutes } from './challenges';
import { eventRoutes } from './events';
import { feedRoutes } from './feed';
import { horseRoutes } from './horses';
import { liveRoutes } from './live';
import { notificationRoutes } from './notifications';
import { peopleRoutes } from './people';
import { planRoutes } from './plan';
import { privacyRoutes } from './privacy';
import { programRoutes } from './programs';
import { progressRoutes } from './progress';
import { recordRoutes } from './record';
import { sessionRoutes } from './sessions';
import { syncRoutes } from './sync';

/**
 * Every screen of a signed-in user. Params are ids and other strings, never objects.
 *
 * A route has a `name` and a `component`, and optionally:
 * - `path`: its deep link, such as `horses/:horseId` for hovtakt://horses/…
 * - `isTabRoot`: it is the first screen of the tab with the same name
 * - `hasTabBar`: it opens inside the current tab; other routes cover the tab bar
 * - `isDark`: it is dark in both themes
 * - `isForm`: it slides up from the bottom
 * - `options`: further native stack options
 */
export const signedInRoutes = [
  ...accountRoutes,
  ...awardRoutes,
  ...cacheRoutes,
  ...challengeRoutes,
  ...eventRoutes,
  ...feedRoutes,
  ...horseRoutes,
  ...liveRoutes,
  ...notificationRoutes,
  ...peopleRoutes,
  ...planRoutes,
  ...privacyRoutes,
  ...programRoutes,
  ...progressRoutes,
  ...recordRoutes,
  ...sessionRoutes,
  ...syncRoutes,
];
