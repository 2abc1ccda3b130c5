import chevronLeftIcon from '@iconify-icons/mdi/chevron-left';
import closeIcon from '@iconify-icons/mdi/close';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsCompact } from '../hooks/useIsCompact';
import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { RoundIconButton } from './RoundIconButton';
import { Column, Row } from './Stack';

export function BackButton({ variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundIconButton
      icon={chevronLeftIcon}
      label={t('common.back')}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}

function CloseButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundIconButton
      icon={closeIcon}
      label={t('common.close')}
      onPress={() => navigation.goBack()}
    />
  );
}

/**
 * A page title with round buttons as `children`.
 * `dismissal` is `back` (a pushed screen), `close` (a form) or `none` (a tab's first screen).
 */
export function ScreenHeader({ title, overline, dismissal = 'back', children }) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const [regularVariant, compactVariant] =
    dismissal === 'back' ? ['title', 'heading'] : ['pageTitle', 'title'];
  return (
    <Row gap="sm" style={styles.header}>
      {dismissal === 'back' ? <BackButton /> : null}
      <Column isFlexible style={styles.titles}>
        {overline ? (
          <AppText variant="label" numberOfLines={1}>
            {overline}
          </AppText>
        ) : null}
        {title ? (
          <AppText
            role="heading"
            variant={isCompact ? compactVariant : regularVariant}
            numberOfLines={2}
          >
            {title}
          </AppText>
        ) : null}
      </Column>
      {children}
      {dismissal === 'close' ? <CloseButton /> : null}
    </Row>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { minHeight: 68, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titles: { paddingLeft: spacing.xs },
}));
