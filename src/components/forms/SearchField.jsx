import closeIcon from '@iconify-icons/mdi/close-circle';
import searchIcon from '@iconify-icons/mdi/magnify';
import { useTranslation } from 'react-i18next';

import { RoundIconButton } from '../RoundIconButton';
import { TextField } from './TextField';

const MAX_SEARCH_LENGTH = 100;

export function SearchField({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const clearButton = (
    <RoundIconButton
      variant="plain"
      icon={closeIcon}
      label={t('common.clear')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      icon={searchIcon}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value ? clearButton : null}
      {...props}
    />
  );
}
