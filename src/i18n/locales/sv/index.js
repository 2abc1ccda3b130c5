import { mergeLocaleFiles } from '../../mergeLocaleFiles';
import account from './account.json';
import common from './common.json';
import horses from './horses.json';
import merits from './merits.json';
import notifications from './notifications.json';
import photos from './photos.json';
import plan from './plan.json';
import programs from './programs.json';
import record from './record.json';
import recorder from './recorder.json';
import sessions from './sessions.json';
import sync from './sync.json';

export const sv = mergeLocaleFiles({
  account,
  common,
  horses,
  merits,
  notifications,
  photos,
  plan,
  programs,
  record,
  recorder,
  sessions,
  sync,
});
