import { useTranslation } from 'react-i18next';

import { createThemedStyles } from '../../theme';
import { SegmentedPicker } from '../SegmentedPicker';
import { Column } from '../Stack';

/** Keeps a search field or a `KindPicker` in place above a list. */
export function ListControls({ children }) {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.controls}>
      {children}
    </Column>
  );
}

/** Chooses one of `kinds`: `riders`, `horses` or `stables`. */
export function KindPicker({ kinds, value, onChange }) {
  const { t } = useTranslation();
  return (
    <SegmentedPicker
      label={t('people.kinds.label')}
      options={kinds.map(kind => ({ value: kind, label: t(`people.kinds.${kind}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
