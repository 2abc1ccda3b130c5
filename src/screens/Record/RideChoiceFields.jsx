import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { HorsePicker } from '../../components/horses/HorsePicker';
import { LiveShareRow } from '../../components/live/LiveShareRow';
import { ProgramRow } from '../../components/programs/ProgramRow';
import { SegmentedPicker } from '../../components/SegmentedPicker';
import { CompanionsRow } from './CompanionsRow';
import { VisibilityRow } from './VisibilityRow';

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
      <Card padding="rows">
        {choices.mode === 'program' ? <ProgramRow /> : null}
        <LiveShareRow />
        <CompanionsRow
          value={choices.companions}
          onChange={companions => onChange({ companions })}
        />
        <VisibilityRow
          value={choices.visibility}
          onChange={visibility => onChange({ visibility })}
        />
      </Card>
    </>
  );
}
