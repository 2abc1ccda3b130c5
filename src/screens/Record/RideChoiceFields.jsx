import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { HorsePicker } from '../../components/horses/HorsePicker';
import { ProgramRow } from '../../components/programs/ProgramRow';
import { CompanionsField } from '../../components/riders/CompanionsField';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { VisibilityPicker } from '../../components/sessions/VisibilityPicker';

const MODES = ['free', 'program'];

/** The fields of the set-up. `onChange` gets a patch of `choices`. */
export function RideChoiceFields({ horses, choices, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <HorsePicker
        horses={horses}
        value={choices.horseId}
        onChange={horseId => onChange({ horseId })}
      />
      <SegmentedPicker
        label={t('record.setup.mode')}
        options={MODES.map(mode => ({ value: mode, label: t(`record.setup.modes.${mode}`) }))}
        value={choices.mode}
        onChange={mode => onChange({ mode })}
      />
      {choices.mode === 'program' ? (
        <Card padding="rows">
          <ProgramRow />
        </Card>
      ) : null}
      <CompanionsField
        value={choices.companions}
        onChange={companions => onChange({ companions })}
      />
      <VisibilityPicker
        value={choices.visibility}
        onChange={visibility => onChange({ visibility })}
      />
    </>
  );
}
