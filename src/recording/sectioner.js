import { buildGaitRuns } from './gaitRuns';
import { classifyGait, classifyTempo, GAITS } from './gaits';
import { roundTo } from './roundTo';
import { appendSpan, EMPTY_TIMELINE, getOpenSection, mergePendingSpans } from './sectionTimeline';
import { createSpeedSmoother } from './speedSmoother';

const GUESSED_LABELS = Object.fromEntries(GAITS.map(gait => [gait, { gait }]));

function toGaitRun({ label, endMs }) {
  return { gait: label.gait, endS: Math.round(endMs / 1000) };
}

/** Splits riding time, in milliseconds from 0, into sections of one gait as speeds arrive. */
export function createSectioner(gaitProfile) {
  let timeline = EMPTY_TIMELINE;
  let closedRuns = [];
  let coveredMs = 0;
  let override = null;
  let smoothSpeed = createSpeedSmoother();
  let smoothedSpeedMs = null;

  function getLabel(speedMs) {
    return override ?? GUESSED_LABELS[classifyGait(speedMs, gaitProfile)];
  }

  function resolveLabel({ gait, tempo }, speedMs) {
    return { gait, tempo: tempo ?? classifyTempo(speedMs, gait, gaitProfile) };
  }

  function setTimeline(nextTimeline) {
    if (nextTimeline.closed !== timeline.closed) {
      const sections = [...nextTimeline.closed, nextTimeline.current];
      closedRuns = buildGaitRuns(sections.map(toGaitRun)).slice(0, -1);
    }
    timeline = nextTimeline;
  }

  function extendWithoutSpeed(endMs) {
    const span = { label: getLabel(0), startMs: coveredMs, endMs, measuredMs: 0, distanceM: 0 };
    return endMs > coveredMs ? appendSpan(timeline, span) : timeline;
  }

  function addTimeWithoutSpeed(endMs) {
    setTimeline(extendWithoutSpeed(endMs));
    coveredMs = Math.max(coveredMs, endMs);
  }

  return {
    /** Records `speedMs` for the time between the previous call and `endMs`. */
    addSpeed(endMs, speedMs) {
      const startMs = coveredMs;
      if (endMs <= startMs) {
        return;
      }
      smoothedSpeedMs = smoothSpeed({ startMs, endMs, speedMs });
      const label = getLabel(smoothedSpeedMs);
      const measuredMs = endMs - startMs;
      const distanceM = (speedMs * measuredMs) / 1000;
      setTimeline(appendSpan(timeline, { label, startMs, endMs, measuredMs, distanceM }));
      coveredMs = endMs;
    },

    /** Covers the time until `endMs`, whose speed is unknown, and restarts the smoothing. */
    addUnknownSpeed(endMs) {
      addTimeWithoutSpeed(endMs);
      smoothSpeed = createSpeedSmoother();
      smoothedSpeedMs = null;
    },

    setOverride(timeMs, label) {
      if (label?.gait !== override?.gait || label?.tempo !== override?.tempo) {
        addTimeWithoutSpeed(timeMs);
        setTimeline(mergePendingSpans(timeline));
        override = label;
      }
    },

    /** Gait and tempo are null when there is neither a current speed nor an override. */
    getMotion(isSpeedCurrent) {
      const hasSpeed = isSpeedCurrent && smoothedSpeedMs !== null;
      const speedMs = hasSpeed ? smoothedSpeedMs : 0;
      return hasSpeed || override
        ? { speedMs, ...resolveLabel(getLabel(speedMs), speedMs) }
        : { speedMs, gait: null, tempo: null };
    },

    getOpenRun() {
      const section = getOpenSection(timeline);
      return { gait: (section?.label ?? getLabel(0)).gait, startMs: section?.startMs ?? 0 };
    },

    getGaitRuns() {
      const section = getOpenSection(timeline);
      return section ? closedRuns.concat(toGaitRun(section)) : closedRuns;
    },

    /** Returns the API's sections for a ride of `durationS`. More speeds can be added after. */
    getSections(durationS) {
      const completed = extendWithoutSpeed(durationS * 1000);
      const lastSection = { ...getOpenSection(completed), endMs: durationS * 1000 };
      return [...completed.closed, lastSection].map((section, idx) => {
        const { label, startMs, endMs, measuredMs, distanceM } = section;
        const avgSpeedMs = measuredMs > 0 ? roundTo(distanceM / (measuredMs / 1000), 2) : 0;
        return {
          idx,
          startS: Math.round(startMs / 1000),
          endS: Math.round(endMs / 1000),
          ...resolveLabel(label, avgSpeedMs),
          avgSpeedMs,
          guessedGait: label.gait,
          userCorrected: false,
        };
      });
    },
  };
}
