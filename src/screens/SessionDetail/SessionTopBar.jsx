import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/ScreenHeader';
import { formatSessionTitle } from '../../components/sessions/formatSessionTitle';
import { Row } from '../../components/Stack';
import { createThemedStyles } from '../../theme';

/** Floats over the map, and gets a background and the title once the page has scrolled. */
export function SessionTopBar({ session, isSolid, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" justify="space-between" style={[styles.bar, isSolid && styles.solidBar]}>
      <BackButton variant="overlay" />
      {isSolid ? (
        <AppText variant="subheading" numberOfLines={1} style={styles.title}>
          {formatSessionTitle(t, session)}
        </AppText>
      ) : null}
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
  solidBar: { backgroundColor: colors.background, pointerEvents: 'auto' },
  title: { flex: 1 },
}));
