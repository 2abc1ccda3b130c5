import checkIcon from '@iconify-icons/mdi/check';
import searchIcon from '@iconify-icons/mdi/magnify';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/ChipPicker';
import { ChoiceChip } from '../../components/ChoiceChip';
import { Field } from '../../components/forms/Field';
import fieldLimits from '../../data/fieldLimits.json';
import { useHorses } from '../../data/horses/hooks';
import { getDistinctHorseName } from '../../data/horses/horseNames';
import { HorseSearchSheet } from './HorseSearchSheet';

const MAX_TAG_COUNT = fieldLimits.PostInput.taggedHorseIds.maxItems;

const includesHorse = (horses, horse) => horses.some(({ id }) => id === horse.id);

/** The rider's own horses as chips, and any other by search. `value` lists horse summaries. */
export function HorseTagsField({ value, onChange }) {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  const ownHorses = useHorses().data ?? [];
  const horses = [...ownHorses, ...value.filter(horse => !includesHorse(ownHorses, horse))];
  const isFull = value.length >= MAX_TAG_COUNT;

  function setTagged(horse, isTagged) {
    const otherHorses = value.filter(({ id }) => id !== horse.id);
    onChange(isTagged ? [...otherHorses, horse] : otherHorses);
  }

  function handleSearchSelect(horse) {
    setTagged(horse, true);
    setIsSearching(false);
  }

  function renderChip(horse) {
    const isTagged = includesHorse(value, horse);
    return (
      <ChoiceChip
        key={horse.id}
        role="checkbox"
        icon={isTagged ? checkIcon : null}
        label={getDistinctHorseName(horse, horses)}
        isSelected={isTagged}
        isDisabled={isTagged ? false : isFull}
        onPress={() => setTagged(horse, !isTagged)}
      />
    );
  }

  return (
    <Field
      label={t('feed.compose.horses')}
      hint={isFull ? t('feed.compose.horseLimit', { maxCount: MAX_TAG_COUNT }) : null}
    >
      <ChipRow isWrapping>
        {horses.map(renderChip)}
        <ChoiceChip
          icon={searchIcon}
          label={t('feed.compose.searchHorse')}
          isDisabled={isFull}
          onPress={() => setIsSearching(true)}
        />
      </ChipRow>
      {isSearching ? (
        <HorseSearchSheet onSelect={handleSearchSelect} onClose={() => setIsSearching(false)} />
      ) : null}
    </Field>
  );
}
