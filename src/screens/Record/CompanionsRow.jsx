import companionsIcon from '@iconify-icons/mdi/account-plus';
import closeIcon from '@iconify-icons/mdi/close';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RiderSearchSheet } from '../../components/riders/RiderSearchSheet';
import { RoundIconButton } from '../../components/RoundIconButton';
import fieldLimits from '../../data/fieldLimits.json';

/** `value` is a list of user summaries. */
export function CompanionsRow({ value, onChange }) {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);
  const names = value.map(rider => rider.displayName).join(', ');

  function handleRiderSelect(rider) {
    const otherRiders = value.filter(({ id }) => id !== rider.id);
    onChange(otherRiders.length < value.length ? otherRiders : [...value, rider]);
  }

  const clearButton = (
    <RoundIconButton
      icon={closeIcon}
      variant="plain"
      label={t('record.setup.clearCompanions')}
      onPress={() => onChange([])}
    />
  );
  return (
    <>
      <ListRow
        icon={companionsIcon}
        title={t('sessions.companions')}
        subtitle={names || t('record.setup.noCompanions')}
        action={value.length > 0 ? clearButton : null}
        onPress={() => setIsSearching(true)}
      />
      {isSearching ? (
        <RiderSearchSheet
          title={t('sessions.companions')}
          selectedIds={value.map(rider => rider.id)}
          maxCount={fieldLimits.SessionCreate.companionIds.maxItems}
          onSelect={handleRiderSelect}
          onClose={() => setIsSearching(false)}
        />
      ) : null}
    </>
  );
}
