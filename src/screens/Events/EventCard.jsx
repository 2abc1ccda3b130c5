import peopleIcon from '@iconify-icons/mdi/account-multiple-outline';
import checkIcon from '@iconify-icons/mdi/check-circle';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EventRow } from '../../components/events/EventRow';
import { isEventOpen, SignupButton } from '../../components/events/SignupButton';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { createThemedStyles } from '../../theme';

function SignupStatus({ event }) {
  const { t } = useTranslation();
  if (!event.isSignedUp) {
    return <SignupButton event={event} size="small" variant="secondary" />;
  }
  return (
    <Row gap="xs">
      <Icon icon={checkIcon} size={20} color="success" />
      <AppText variant="control" color="success">
        {t('events.signedUp')}
      </AppText>
    </Row>
  );
}

export function EventCard({ event }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card>
      <EventRow
        event={event}
        onPress={() => navigation.push('EventDetail', { eventId: event.id })}
      />
      {isEventOpen(event) ? (
        <Row gap="sm" style={styles.footer}>
          <Icon icon={peopleIcon} size={20} color="secondaryText" />
          <Column isFlexible>
            <AppText variant="secondary">
              {t('events.participantCount', { count: event.participantCount })}
            </AppText>
          </Column>
          <SignupStatus event={event} />
        </Row>
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  footer: {
    minHeight: sizes.button,
    marginBottom: -spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
