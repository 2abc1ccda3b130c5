import { countDaysBetween, dayjs } from './dates';

const LOCALES = { sv: { tag: 'sv-SE', dayjs: 'sv' }, en: { tag: 'en-GB', dayjs: 'en-gb' } };
const KMH_PER_MS = 3.6;

export const getLanguageTag = language => LOCALES[language].tag;

export const capitalizeText = text => text.charAt(0).toUpperCase() + text.slice(1);

const padNumber = value => String(value).padStart(2, '0');

/** "8:08", "1:02:03" */
function formatElapsedTime(durationS) {
  const totalS = Math.floor(durationS);
  const hours = Math.floor(totalS / 3600);
  const minutes = Math.floor(totalS / 60) % 60;
  const seconds = padNumber(totalS % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "40 s", "45 min", "3 h 50 min" */
function formatDuration(durationS) {
  if (durationS > 0 && durationS < 59.5) {
    return `${Math.round(durationS)} s`;
  }
  const totalMinutes = Math.round(durationS / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

// Constructing an Intl.NumberFormat is slow on Hermes, and the recording screen formats every second.
const numberFormats = {};

function getNumberFormat(language, digitCount) {
  const key = `${language}:${digitCount}`;
  numberFormats[key] ??= new Intl.NumberFormat(getLanguageTag(language), {
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
  return numberFormats[key];
}

/** Number and date formats in one language. Kilometres and speeds come without their unit. */
export function createFormatters({ language, t, clock }) {
  const formatNumber = (value, digitCount = 0) =>
    getNumberFormat(language, digitCount).format(value);
  const formatWithPattern = (time, pattern) =>
    dayjs(time).locale(LOCALES[language].dayjs).format(pattern);
  const getYearPattern = time => (dayjs(time).isSame(clock.now(), 'year') ? '' : ' YYYY');
  const formatShortDate = time => formatWithPattern(time, `D MMM${getYearPattern(time)}`);

  function formatRelativeDate(time) {
    const dayOffset = countDaysBetween(clock.now(), time);
    const key = { [-1]: 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' }[dayOffset];
    return key ? t(key).toLowerCase() : formatShortDate(time);
  }

  return {
    formatNumber,
    formatElapsedTime,
    formatDuration,
    formatKilometres: (distanceM, digitCount = 1) => formatNumber(distanceM / 1000, digitCount),
    formatSpeed: speedMs => formatNumber(speedMs * KMH_PER_MS, 1),
    formatWithPattern,
    /** "14 jan", with the year when it is not the current one */
    formatShortDate,
    /** "Torsdag 14 januari" */
    formatLongDate: time =>
      capitalizeText(formatWithPattern(time, `dddd D MMMM${getYearPattern(time)}`)),
    /** "i dag", "i går", "i morgon" or the short date */
    formatRelativeDate,
    formatTime: time => formatWithPattern(time, 'HH:mm'),
  };
}
