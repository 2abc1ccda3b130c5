import turnIcon from '@iconify-icons/mdi/arrow-u-left-top';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';

/** Marks the change of direction in a list of phases. */
export function HoldMarker() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="sm">
      <View style={styles.rule} />
      <Icon icon={turnIcon} size={16} color="secondaryText" />
      <AppText variant="label">{t('programs.stageLabels.hold')}</AppText>
      <View style={styles.rule} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rule: { flex: 1, height: 1, backgroundColor: colors.controlBorder },
}));
