import addIcon from '@iconify-icons/mdi/account-plus-outline';
import removeIcon from '@iconify-icons/mdi/close';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../data/fieldLimits.json';
import { ChipRow } from '../ChipPicker';
import { ChoiceChip } from '../ChoiceChip';
import { Field } from '../forms/Field';
import { RiderSearchSheet } from './RiderSearchSheet';

/** Chooses riders by search. `value` is a list of user summaries. */
export function CompanionsField({
  label,
  hint,
  maxCount = fieldLimits.SessionCreate.companionIds.maxItems,
  value,
  onChange,
}) {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  const fieldLabel = label ?? t('sessions.companions');
  const selectedIds = value.map(({ id }) => id);

  function handleRiderToggle(rider) {
    onChange(
      selectedIds.includes(rider.id)
        ? value.filter(({ id }) => id !== rider.id)
        : [...value, rider],
    );
  }

  return (
    <Field label={fieldLabel} hint={hint}>
      <ChipRow isWrapping>
        {value.map(rider => (
          <ChoiceChip
            key={rider.id}
            label={rider.displayName}
            aria-label={t('sessions.riders.remove', { name: rider.displayName })}
            icon={removeIcon}
            onPress={() => handleRiderToggle(rider)}
          />
        ))}
        <ChoiceChip
          label={t('sessions.riders.add')}
          icon={addIcon}
          onPress={() => setIsSearching(true)}
        />
      </ChipRow>
      {isSearching ? (
        <RiderSearchSheet
          title={fieldLabel}
          selectedIds={selectedIds}
          maxCount={maxCount}
          onSelect={handleRiderToggle}
          onClose={() => setIsSearching(false)}
        />
      ) : null}
    </Field>
  );
}
