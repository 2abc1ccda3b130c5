import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { isEventOpen, SignupButton } from '../../components/events/SignupButton';
import { RecordBoundary } from '../../components/RecordBoundary';
import { RiderList } from '../../components/people/RiderList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useEvent, useEventParticipants } from '../../data/events/hooks';
import { EventOverview } from './EventOverview';
import { OrganizerMenu } from './OrganizerMenu';

export function EventDetailScreen({ route }) {
  const { t } = useTranslation();
  const eventQuery = useEvent(route.params.eventId);
  const participantsQuery = useEventParticipants(route.params.eventId);

  return (
    <RecordBoundary query={eventQuery}>
      {event => (
        <Screen
          layout="fill"
          header={
            <ScreenHeader>
              {event.isOrganizer && isEventOpen(event) ? <OrganizerMenu event={event} /> : null}
            </ScreenHeader>
          }
          footer={isEventOpen(event) ? <SignupButton event={event} /> : null}
        >
          <RiderList
            query={participantsQuery}
            header={<EventOverview event={event} />}
            emptyState={
              <Card variant="muted">
                <AppText color="secondaryText">{t('events.noParticipants')}</AppText>
              </Card>
            }
            onRefresh={() => Promise.all([eventQuery.refetch(), participantsQuery.refetch()])}
          />
        </Screen>
      )}
    </RecordBoundary>
  );
}
