import { useNavigation } from '@react-navigation/native';

import { createThemedStyles } from '../../theme';
import { EventRow } from './EventRow';

/** An `EventSummary` inside another card. It opens the event. */
export function EventLink({ event }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <EventRow
      event={event}
      onPress={() => navigation.push('EventDetail', { eventId: event.id })}
      style={styles.link}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  link: {
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
}));
