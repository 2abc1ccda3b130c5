import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../../components/forms/SearchField';
import { ListControls } from '../../components/people/ListControls';
import { StableResults } from '../../components/people/StableResults';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useMe } from '../../data/me/hooks';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { StableProfile } from './StableProfile';

function StableSearch() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  return (
    <Screen layout="fill" header={<ScreenHeader title={t('people.stables.find')} />}>
      <ListControls>
        <SearchField
          label={t('people.search.stables.field')}
          hint={t('people.stables.benefit')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </ListControls>
      <StableResults searchText={debouncedText} />
    </Screen>
  );
}

/** Without a `stableId` it shows the user's own stable, or the search for one. */
export function StableScreen({ route: { params } }) {
  const ownStableId = useMe().data.stable?.id;
  const stableId = params?.stableId ?? ownStableId;
  return stableId ? <StableProfile key={stableId} stableId={stableId} /> : <StableSearch />;
}
