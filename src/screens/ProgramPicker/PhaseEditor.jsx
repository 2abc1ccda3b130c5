import { Fragment } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getProgramTitle } from '../../classPrograms/cueTexts';
import { CLASS_PROGRAMS } from '../../classPrograms/programs';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Field } from '../../components/forms/Field';
import { HoldMarker } from '../../components/programs/HoldMarker';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { Column } from '../../components/Stack';
import { PhaseEditorRow } from './PhaseEditorRow';

const CUE_MODES = ['track', 'timetable'];

/** Edits one class's cue mode, durations and order in the picker's form. */
export function PhaseEditor({ control, classProgramId }) {
  const { t } = useTranslation();
  const fieldPath = `classes.${classProgramId}`;
  const cueMode = useController({ control, name: `${fieldPath}.cueMode` }).field;
  const order = useController({ control, name: `${fieldPath}.phaseIds` }).field;
  const { holdIndex, isIndividual, isOrderEditable, isUnconfirmed } =
    CLASS_PROGRAMS[classProgramId];
  const descriptions = [
    t(isIndividual ? 'programs.picker.individual' : 'programs.picker.group'),
    isOrderEditable && t('programs.picker.ownOrder'),
  ];

  function movePhaseUp(index) {
    const phaseIds = [...order.value];
    phaseIds.splice(index - 1, 2, phaseIds[index], phaseIds[index - 1]);
    order.onChange(phaseIds);
  }

  return (
    <Card>
      <Column>
        <AppText role="heading" variant="title">
          {getProgramTitle(t, classProgramId)}
        </AppText>
        <AppText variant="secondary">{descriptions.filter(Boolean).join(' ')}</AppText>
      </Column>
      <Field hint={t(`programs.picker.modeHints.${cueMode.value}`)}>
        <SegmentedPicker
          label={t('programs.picker.cueMode')}
          options={CUE_MODES.map(value => ({ value, label: t(`programs.cueModes.${value}`) }))}
          value={cueMode.value}
          onChange={cueMode.onChange}
        />
      </Field>
      {order.value.map((phaseId, index) => (
        <Fragment key={phaseId}>
          {index === holdIndex ? <HoldMarker /> : null}
          <PhaseEditorRow
            phaseId={phaseId}
            durationField={
              cueMode.value === 'timetable'
                ? { control, name: `${fieldPath}.durations.${phaseId}` }
                : null
            }
            isFirst={index === 0}
            onMoveUp={isOrderEditable ? () => movePhaseUp(index) : null}
          />
        </Fragment>
      ))}
      {isUnconfirmed ? (
        <Banner tone="accent" message={t('programs.picker.unconfirmed', { classProgramId })} />
      ) : null}
    </Card>
  );
}
