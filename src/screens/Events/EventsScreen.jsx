import plusIcon from '@iconify-icons/mdi/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventScopePicker, NoEventsState } from '../../components/events/EventScopePicker';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { QueryList } from '../../components/QueryList';
import { RoundIconButton } from '../../components/RoundIconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useEvents } from '../../data/events/hooks';
import { EventCard } from './EventCard';

const SKELETON = (
  <LoadingSkeleton>
    <SkeletonBlock height={156} />
    <SkeletonBlock height={156} />
    <SkeletonBlock height={156} />
  </LoadingSkeleton>
);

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
        skeleton={SKELETON}
        emptyState={<NoEventsState scope={scope} action={createAction} />}
        renderItem={({ item }) => <EventCard event={item} />}
      />
    </Screen>
  );
}
