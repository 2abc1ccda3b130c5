import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { UserAvatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { isEventOpen, SignupButton } from '../../components/events/SignupButton';
import { RecordBoundary } from '../../components/horses/RecordBoundary';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useEvent, useEventParticipants } from '../../data/events/hooks';
import { EventOverview } from './EventOverview';
import { OrganizerMenu } from './OrganizerMenu';

export function EventDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const eventQuery = useEvent(route.params.eventId);
  const participantsQuery = useEventParticipants(route.params.eventId);

  const renderParticipant = ({ item: rider }) => (
    <ListRow
      leading={<UserAvatar user={rider} />}
      title={rider.displayName}
      subtitle={rider.stable?.name}
      onPress={() => navigation.push('RiderProfile', { userId: rider.id })}
    />
  );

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
          <QueryList
            query={participantsQuery}
            gap="xs"
            header={<EventOverview event={event} />}
            emptyState={
              <Card variant="muted">
                <AppText color="secondaryText">{t('events.noParticipants')}</AppText>
              </Card>
            }
            renderItem={renderParticipant}
            onRefresh={() => Promise.all([eventQuery.refetch(), participantsQuery.refetch()])}
          />
        </Screen>
      )}
    </RecordBoundary>
  );
}
