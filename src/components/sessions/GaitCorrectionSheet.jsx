import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { findSimilarSections } from '../../recording/gaitCalibration';
import { classifyTempo, TEMPOS } from '../../recording/gaits';
import { Card } from '../Card';
import { Field } from '../forms/Field';
import { SaveButton } from '../forms/SaveButton';
import { BottomSheet } from '../overlays/BottomSheet';
import { SegmentedPicker } from '../SegmentedPicker';
import { SwitchRow } from '../SwitchRow';
import { GaitPicker } from './GaitPicker';

/** Relabels `section`, and on request those like it, with `onCorrect([{idx, gait, tempo}])`. */
export function GaitCorrectionSheet({ section, sections, onCorrect, onClose }) {
  const { t } = useTranslation();
  const { formatElapsedTime, formatSpeed } = useFormatters();
  const [gait, setGait] = useState(section.gait);
  const [tempo, setTempo] = useState(section.tempo);
  const [isSimilarChecked, setIsSimilarChecked] = useState(false);
  const similarSections = findSimilarSections(sections, section);
  const isGuessWrong = gait !== section.guessedGait;
  const isSimilarIncluded = isSimilarChecked && isGuessWrong;
  const guess = t(`common.gaits.${section.guessedGait}`).toLowerCase();

  function handleGaitChange(nextGait) {
    setGait(nextGait);
    // A speed that is a slow canter is a fast tölt.
    setTempo(
      nextGait === section.gait ? section.tempo : classifyTempo(section.avgSpeedMs, nextGait),
    );
  }

  async function handleSave() {
    const isTempoChanged = tempo !== section.tempo;
    if (gait !== section.gait || isTempoChanged || isSimilarIncluded) {
      const targets = isSimilarIncluded ? [section, ...similarSections] : [section];
      await onCorrect(
        targets.map(target => ({
          idx: target.idx,
          gait,
          tempo: isTempoChanged ? tempo : target.tempo,
        })),
      );
    }
    onClose();
  }

  return (
    <BottomSheet
      title={t('sessions.correction.title', { number: section.idx + 1 })}
      subtitle={t('sessions.correction.subtitle', {
        start: formatElapsedTime(section.startS),
        end: formatElapsedTime(section.endS),
        speed: formatSpeed(section.avgSpeedMs),
      })}
      onClose={onClose}
      footer={<SaveButton label={t('sessions.correction.save')} onSave={handleSave} />}
    >
      <Field label={t('sessions.correction.gait')} hint={t('sessions.correction.guess', { guess })}>
        <GaitPicker
          label={t('sessions.correction.gait')}
          value={gait}
          onChange={handleGaitChange}
        />
      </Field>
      <Field label={t('sessions.correction.tempo')}>
        <SegmentedPicker
          label={t('sessions.correction.tempo')}
          options={TEMPOS.map(value => ({ value, label: t(`common.tempos.${value}`) }))}
          value={tempo}
          onChange={setTempo}
        />
      </Field>
      {similarSections.length > 0 ? (
        <Card variant="muted" padding="rows">
          <SwitchRow
            title={t('sessions.correction.similar', { count: similarSections.length })}
            subtitle={t('sessions.correction.similarHint', { guess })}
            value={isSimilarIncluded}
            isDisabled={!isGuessWrong}
            onChange={setIsSimilarChecked}
          />
        </Card>
      ) : null}
    </BottomSheet>
  );
}
