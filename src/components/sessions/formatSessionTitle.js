import { getShortHorseName } from '../../data/horses/horseNames';
import { dayjs } from '../../i18n/dates';

const DAY_PERIODS = [
  { name: 'night', endHour: 5 },
  { name: 'morning', endHour: 10 },
  { name: 'lateMorning', endHour: 12 },
  { name: 'midday', endHour: 13 },
  { name: 'afternoon', endHour: 17 },
  { name: 'evening', endHour: 23 },
  { name: 'night', endHour: 24 },
];

function getTitleKey({ type, source, startedAt, classProgramId }) {
  if (classProgramId) {
    return 'classProgram';
  }
  // A session that is logged by hand has a date but no real time of day.
  if (source === 'manual' || type !== 'ride') {
    return type;
  }
  const hour = dayjs(startedAt).hour();
  return DAY_PERIODS.find(({ endHour }) => hour < endHour).name;
}

/** "Morgonritt med Hrafna", or "Morgonritt" for a session without a horse. */
export function formatSessionTitle(t, session) {
  const title = t(`sessions.titles.${getTitleKey(session)}`, {
    program: session.classProgramId?.toUpperCase(),
  });
  return session.horse
    ? t('sessions.titles.withHorse', { title, horse: getShortHorseName(session.horse.name) })
    : title;
}
