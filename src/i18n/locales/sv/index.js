import { mergeLocaleFiles } from '../../mergeLocaleFiles';
import account from './account.json';
import awards from './awards.json';
import caches from './caches.json';
import challenges from './challenges.json';
import common from './common.json';
import events from './events.json';
import feed from './feed.json';
import gpx from './gpx.json';
import horses from './horses.json';
import live from './live.json';
import merits from './merits.json';
import notifications from './notifications.json';
import people from './people.json';
import photos from './photos.json';
import plan from './plan.json';
import privacy from './privacy.json';
import programs from './programs.json';
import progress from './progress.json';
import record from './record.json';
import recorder from './recorder.json';
import sessions from './sessions.json';
import settings from './settings.json';
import shareCard from './shareCard.json';
import sync from './sync.json';

export const sv = mergeLocaleFiles({
  account,
  awards,
  caches,
  challenges,
  common,
  events,
  feed,
  gpx,
  horses,
  live,
  merits,
  notifications,
  people,
  photos,
  plan,
  privacy,
  programs,
  progress,
  record,
  recorder,
  sessions,
  settings,
  shareCard,
  sync,
});
