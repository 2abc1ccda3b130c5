import { useTranslation } from 'react-i18next';

import { HorsePicker } from '../../components/horses/HorsePicker';
import { CompanionsField } from '../../components/riders/CompanionsField';
import { VisibilityPicker } from '../../components/sessions/VisibilityPicker';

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
