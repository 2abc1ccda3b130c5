import { useTranslation } from 'react-i18next';

import { CLASS_PROGRAMS } from '../../classPrograms/programs';
import { ChipPicker } from '../../components/ChipPicker';
import { Field } from '../../components/forms/Field';

const DISCIPLINES = ['tolt', 'fourGait'];

function listOptions(discipline) {
  return Object.keys(CLASS_PROGRAMS)
    .filter(id => CLASS_PROGRAMS[id].discipline === discipline)
    .map(id => ({ value: id, label: id }));
}

export function ClassGrid({ value, onChange }) {
  const { t } = useTranslation();
  return DISCIPLINES.map(discipline => (
    <Field key={discipline} label={t(`programs.disciplines.${discipline}`)}>
      <ChipPicker
        isWrapping
        label={t(`programs.disciplines.${discipline}`)}
        options={listOptions(discipline)}
        value={value}
        onChange={onChange}
      />
    </Field>
  ));
}
