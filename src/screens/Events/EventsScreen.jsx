import plusIcon from '@iconify-icons/mdi/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventScopePicker, NoEventsState } from '../../components/events/EventScopePicker';
import { QueryList } from '../../components/QueryList';
import { RoundIconButton } from '../../components/RoundIconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useEvents } from '../../data/events/hooks';
import { EventCard } from './EventCard';
import { EventsSkeleton } from './EventsSkeleton';

export function EventsScreen({ navigation }) {
  const { t } = useTranslation();
  const [scope, setScope] = useState('upcoming');
  const eventsQuery = useEvents(scope);
  const createAction = {
    icon: plusIcon,
    label: t('events.create'),
    onPress: () => navigation.navigate('EventForm'),
  };

  return (
    <Screen
      layout="fill"
      header={
        <ScreenHeader title={t('events.title')}>
          <RoundIconButton {...createAction} variant="inverse" label={t('events.form.newTitle')} />
        </ScreenHeader>
      }
    >
      <QueryList
        query={eventsQuery}
        header={<EventScopePicker value={scope} onChange={setScope} />}
        skeleton={<EventsSkeleton />}
        emptyState={<NoEventsState scope={scope} action={createAction} />}
        renderItem={({ item }) => <EventCard event={item} />}
      />
    </Screen>
  );
}
