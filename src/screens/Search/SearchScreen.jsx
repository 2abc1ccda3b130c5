import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/forms/Field';
import { SearchField } from '../../components/forms/SearchField';
import { HorseList } from '../../components/people/HorseList';
import { KindPicker, ListControls } from '../../components/people/ListControls';
import { NoHorseMatchState } from '../../components/people/NoHorseMatchState';
import { RiderList } from '../../components/people/RiderList';
import { StableResults } from '../../components/people/StableResults';
import { NoRiderState } from '../../components/riders/NoRiderState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useHorseSearch } from '../../data/people/hooks';
import { useRiderSearch } from '../../data/riders/hooks';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const hasSuggestions = (query, searchText) => !searchText && query.data?.length > 0;

function RiderResults({ searchText }) {
  const { t } = useTranslation();
  const query = useRiderSearch(searchText);
  const label = <Field label={t('people.search.riders.suggestions')} />;
  return (
    <RiderList
      query={query}
      header={hasSuggestions(query, searchText) ? label : null}
      emptyState={<NoRiderState searchText={searchText} />}
    />
  );
}

function HorseResults({ searchText }) {
  const { t } = useTranslation();
  const query = useHorseSearch(searchText);
  const label = <Field label={t('people.search.horses.suggestions')} />;
  return (
    <HorseList
      query={query}
      header={hasSuggestions(query, searchText) ? label : null}
      emptyState={<NoHorseMatchState searchText={searchText} />}
    />
  );
}

const RESULTS_BY_KIND = { riders: RiderResults, horses: HorseResults, stables: StableResults };
const KINDS = Object.keys(RESULTS_BY_KIND);

export function SearchScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  const kind = KINDS.includes(params?.kind) ? params.kind : KINDS[0];
  const Results = RESULTS_BY_KIND[kind];

  return (
    <Screen layout="fill" header={<ScreenHeader title={t('people.search.title')} />}>
      <ListControls>
        <SearchField
          label={t(`people.search.${kind}.field`)}
          value={searchText}
          onChangeText={setSearchText}
          autoFocus
        />
        <KindPicker
          kinds={KINDS}
          value={kind}
          onChange={value => navigation.setParams({ kind: value })}
        />
      </ListControls>
      <Results searchText={debouncedText} />
    </Screen>
  );
}
