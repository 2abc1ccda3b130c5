import expandIcon from '@iconify-icons/mdi/arrow-expand';
import { useTranslation } from 'react-i18next';

import { createThemedStyles } from '../../theme';
import { RoundIconButton } from '../RoundIconButton';

/** Sits in the top right corner of its parent. */
export function ExpandMapButton({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <RoundIconButton
      variant="overlay"
      icon={expandIcon}
      label={t('caches.map.expand')}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  button: { position: 'absolute', top: spacing.lg, right: spacing.lg },
}));
