import { useTranslation } from 'react-i18next';

import { getDistinctHorseName } from '../../data/horses/horseNames';
import { ChipPicker } from '../ChipPicker';

/** Chooses one of `horses` by id. Other props go to the `ChipPicker`. */
export function HorsePicker({ horses, ...props }) {
  const { t } = useTranslation();
  const options = horses.map(horse => ({
    value: horse.id,
    label: getDistinctHorseName(horse, horses),
  }));
  return <ChipPicker label={t('horses.horse')} options={options} {...props} />;
}
