import { useIsCompact } from '../hooks/useIsCompact';
import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { Row } from './Stack';

/** The large faint title of a part of a page, with an optional control as `children`. */
export function SectionTitle({ title, children }) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <Row gap="sm" style={styles.row}>
      <AppText
        role="heading"
        variant="sectionTitle"
        style={[styles.title, isCompact && styles.compactTitle]}
      >
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { marginTop: spacing.xs, paddingLeft: spacing.xs },
  title: { flex: 1 },
  compactTitle: { fontSize: 24, lineHeight: 30 },
}));
