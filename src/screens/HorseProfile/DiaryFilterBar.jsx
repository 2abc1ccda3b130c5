import ridersIcon from '@iconify-icons/mdi/account-multiple-outline';
import checkIcon from '@iconify-icons/mdi/check';
import typesIcon from '@iconify-icons/mdi/filter-variant';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UserAvatar } from '../../components/Avatar';
import { ChipRow } from '../../components/ChipPicker';
import { ChoiceChip } from '../../components/ChoiceChip';
import { SearchField } from '../../components/forms/SearchField';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { SESSION_TYPE_ICONS } from '../../components/sessions/sessionIcons';
import { Column } from '../../components/Stack';
import { useHorseMembers } from '../../data/horses/hooks';
import { useHorseSessions } from '../../data/sessions/hooks';

/** Each of `options` is a `value` plus the props of its `ListRow`. The first one is "all". */
function FilterChip({ label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value) ?? options[0];

  function handleSelect(nextValue) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <ChoiceChip
        role="button"
        aria-checked={undefined}
        icon={selectedOption.icon ?? options[0].icon}
        label={selectedOption.title}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map(({ value: optionValue, ...rowProps }) => (
              <ListRow
                key={optionValue}
                role="radio"
                aria-label={rowProps.title}
                aria-checked={optionValue === value}
                trailing={
                  optionValue === value ? <Icon icon={checkIcon} color="accentText" /> : null
                }
                onPress={() => handleSelect(optionValue)}
                {...rowProps}
              />
            ))}
          </View>
        </BottomSheet>
      ) : null}
    </>
  );
}

/** The members, and the former members in the loaded part of the diary. */
function useDiaryRiders(horseId) {
  const members = useHorseMembers(horseId).data ?? [];
  const sessions = useHorseSessions(horseId).data ?? [];
  const riders = [...members.map(({ user }) => user), ...sessions.map(({ rider }) => rider)];
  return [...new Map(riders.map(rider => [rider.id, rider])).values()];
}

export function DiaryFilterBar({ horseId, values, onChange, onSearchFocus }) {
  const { t } = useTranslation();
  const riders = useDiaryRiders(horseId);
  const typeOptions = Object.entries(SESSION_TYPE_ICONS).map(([type, icon]) => ({
    value: type,
    title: t(`common.sessionTypes.${type}`),
    icon,
  }));
  const riderOptions = riders.map(rider => ({
    value: rider.id,
    title: rider.displayName,
    leading: <UserAvatar user={rider} />,
  }));

  return (
    <Column gap="xs">
      <SearchField
        label={t('horses.filters.search')}
        value={values.searchText}
        onChangeText={searchText => onChange({ searchText })}
        onFocus={onSearchFocus}
      />
      <ChipRow>
        <FilterChip
          label={t('horses.filters.type')}
          options={[
            { value: null, title: t('horses.filters.allTypes'), icon: typesIcon },
            ...typeOptions,
          ]}
          value={values.type}
          onChange={type => onChange({ type })}
        />
        {riders.length > 1 ? (
          <FilterChip
            label={t('horses.filters.rider')}
            options={[
              { value: null, title: t('horses.filters.allRiders'), icon: ridersIcon },
              ...riderOptions,
            ]}
            value={values.riderId}
            onChange={riderId => onChange({ riderId })}
          />
        ) : null}
      </ChipRow>
    </Column>
  );
}
