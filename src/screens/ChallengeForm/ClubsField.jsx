import closeIcon from '@iconify-icons/mdi/close';
import plusIcon from '@iconify-icons/mdi/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/ChipPicker';
import { ChoiceChip } from '../../components/ChoiceChip';
import { Field } from '../../components/forms/Field';
import { StablePickerSheet } from '../../components/people/StablePickerSheet';
import fieldLimits from '../../data/fieldLimits.json';

/** The field `clubs`: an array of `StableSummary`, empty for an open challenge. */
export function ClubsField({ control }) {
  const { t } = useTranslation();
  const { value: clubs, onChange } = useController({ control, name: 'clubs' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleSelect(club) {
    setIsPickerOpen(false);
    onChange([...clubs, club]);
  }

  return (
    <Field
      label={t('challenges.form.clubs')}
      hint={t(clubs.length > 0 ? 'challenges.form.clubsHint' : 'challenges.form.openHint')}
    >
      <ChipRow isWrapping>
        {clubs.map(club => (
          <ChoiceChip
            key={club.id}
            icon={closeIcon}
            label={club.name}
            aria-label={t('challenges.form.removeClub', { name: club.name })}
            onPress={() => onChange(clubs.filter(({ id }) => id !== club.id))}
          />
        ))}
        {clubs.length < fieldLimits.ChallengeInput.clubIds.maxItems ? (
          <ChoiceChip
            icon={plusIcon}
            label={t('challenges.form.addClub')}
            onPress={() => setIsPickerOpen(true)}
          />
        ) : null}
      </ChipRow>
      {isPickerOpen ? (
        <StablePickerSheet
          title={t('challenges.form.addClub')}
          excludedIds={clubs.map(club => club.id)}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </Field>
  );
}
