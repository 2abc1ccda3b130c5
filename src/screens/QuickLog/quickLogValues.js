import { buildNumberRules } from '../../components/forms/validationRules';
import fieldLimits from '../../data/fieldLimits.json';
import { dayjs, toLocalDate } from '../../i18n/dates';
import { parseDecimal } from '../../i18n/parseDecimal';
import { MAX_SPEED_MS } from '../../recording/rideLimits';

export const SESSION_TYPES = ['ride', 'groundwork', 'other'];

const LIMITS = fieldLimits.SessionCreate;
const PAST_DAY_START_HOUR = 12;

const parseDurationS = text => Math.round(parseDecimal(text) * 60);
const parseDistanceM = text => Math.round((parseDecimal(text) ?? 0) * 1000);

/** Valid route `params` win over the rider's last choices. A future date becomes today. */
export function buildInitialValues({ params, defaults, today }) {
  const isPastDate = toLocalDate(params.date) === params.date && params.date < today;
  return {
    horseId: params.horseId ?? defaults.horseId,
    type: SESSION_TYPES.includes(params.type) ? params.type : defaults.type,
    durationMin: String(params.durationMin ?? Math.max(1, Math.round(defaults.durationS / 60))),
    distanceKm: '',
    date: isPastDate ? params.date : today,
    notes: '',
    photos: [],
    companions: [],
    visibility: defaults.visibility,
  };
}

export function buildDurationRules(t) {
  return buildNumberRules(t, {
    isRequired: true,
    minimum: 1,
    maximum: LIMITS.durationS.maximum / 60,
  });
}

export function buildDistanceRules(t) {
  const rangeRules = buildNumberRules(t, { minimum: 0, maximum: LIMITS.distanceM.maximum / 1000 });
  return {
    validate: {
      range: rangeRules.validate,
      meanSpeed(text, { durationMin }) {
        const durationS = parseDurationS(durationMin);
        const isTooFast = durationS > 0 && parseDistanceM(text) > durationS * MAX_SPEED_MS;
        return !isTooFast || t('sessions.quickLog.tooFast');
      },
    },
  };
}

/** Today's session is taken to have just ended, and an earlier one to have started at noon. */
function estimateStartMs({ date, durationS, nowMs }) {
  return date === toLocalDate(nowMs)
    ? Math.max(dayjs(date).valueOf(), nowMs - durationS * 1000)
    : dayjs(date).hour(PAST_DAY_START_HOUR).valueOf();
}

/** Converts valid form values to the fields of `createSession`, except the horse. */
export function buildManualSession(values, nowMs) {
  const { type, date, notes, photos, companions, visibility } = values;
  const durationS = parseDurationS(values.durationMin);
  return {
    type,
    source: 'manual',
    startedAt: new Date(estimateStartMs({ date, durationS, nowMs })).toISOString(),
    localDate: date,
    durationS,
    distanceM: parseDistanceM(values.distanceKm),
    notes: notes.trim(),
    photos,
    companions,
    visibility,
  };
}
