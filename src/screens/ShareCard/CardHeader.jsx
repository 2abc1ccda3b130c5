import horseshoeIcon from '@iconify-icons/mdi/horseshoe';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { CARD_MARGIN } from './cardLayout';
import { CardText } from './CardText';

export function CardHeader({ session }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWithPattern } = useFormatters();
  const date = formatWithPattern(session.localDate, 'D MMMM YYYY');
  return (
    <Row gap="md" style={styles.header}>
      <View style={styles.logo}>
        <Icon icon={horseshoeIcon} size={28} color="onFill" />
      </View>
      <CardText size="brand" color="onFill" style={styles.brand}>
        {t('common.appName')}
      </CardText>
      <CardText size="label" color="onFill">
        {date}
      </CardText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  // Story apps draw their own controls over the top of the picture.
  header: { paddingTop: 72, paddingHorizontal: CARD_MARGIN },
  logo: { padding: spacing.sm, borderRadius: radii.sm, backgroundColor: colors.accent },
  brand: { flex: 1 },
}));
