import rejectedIcon from '@iconify-icons/mdi/alert-circle-outline';
import pendingIcon from '@iconify-icons/mdi/cloud-upload-outline';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';

const SYNC_MARKS = {
  pending: { icon: pendingIcon, color: 'warningText' },
  rejected: { icon: rejectedIcon, color: 'dangerText' },
};

/** Marks a session with unsent work. */
export function SyncMark({ status }) {
  const { t } = useTranslation();
  if (!(status in SYNC_MARKS)) {
    return null;
  }
  const { icon, color } = SYNC_MARKS[status];
  return (
    <Row gap="xs">
      <Icon icon={icon} size={16} color={color} />
      <AppText variant="secondary" color={color} style={styles.text}>
        {t(`sessions.syncStatus.${status}`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
