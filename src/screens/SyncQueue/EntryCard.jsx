import alertIcon from '@iconify-icons/mdi/alert-circle';
import clockIcon from '@iconify-icons/mdi/clock-outline';
import fileAlertIcon from '@iconify-icons/mdi/file-alert-outline';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { PickedPhoto } from '../../components/photos/PickedPhoto';
import { Column, Row } from '../../components/Stack';
import { useIsEntrySending } from '../../data/sync/hooks';
import { useFormatters } from '../../i18n/useFormatters';
import { useUserRuntime } from '../../runtime/contexts';
import { createThemedStyles, useTheme } from '../../theme';
import { RejectionRemedies } from './RejectionRemedies';

const STATUS_COLORS = {
  pending: 'secondaryText',
  blocked: 'warningText',
  sending: 'accentText',
  uploading: 'accentText',
  rejected: 'dangerText',
};

function getDisplayedStatus({ entry, kind, isSending, isBlocked }) {
  if (entry.status === 'rejected') {
    return 'rejected';
  }
  if (isSending) {
    return kind.isUpload ? 'uploading' : 'sending';
  }
  return isBlocked ? 'blocked' : 'pending';
}

/** `isBlocked` means that the entry's record has a rejected entry. */
export function EntryCard({ entry, isBlocked }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const kind = useUserRuntime().sync.outbox.kinds[entry.kind];
  const isSending = useIsEntrySending(entry.id);
  const { icon, title, subtitle } = kind.describe(entry.payload, { t, formatters });
  const status = getDisplayedStatus({ entry, kind, isSending, isBlocked });
  const isRejected = status === 'rejected';
  const [photoId] = entry.photoIds;

  return (
    <Card>
      <Row gap="md">
        <View style={styles.picture}>
          <IconBadge icon={icon} tone={isRejected ? 'danger' : 'accent'} />
          {photoId ? <PickedPhoto photo={{ id: photoId }} style={StyleSheet.absoluteFill} /> : null}
        </View>
        <Column isFlexible>
          <AppText variant="subheading">{title}</AppText>
          {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
          <AppText variant="control" color={STATUS_COLORS[status]} style={styles.status}>
            {t(`sync.statuses.${status}`)}
          </AppText>
        </Column>
        {isSending ? (
          <ActivityIndicator aria-hidden color={colors.accentText} />
        ) : (
          <Icon icon={isRejected ? alertIcon : clockIcon} size={22} color={STATUS_COLORS[status]} />
        )}
      </Row>
      {isRejected ? <RejectionRemedies entry={entry} kind={kind} title={title} /> : null}
    </Card>
  );
}

export function UnreadableEntryCard() {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconBadge icon={fileAlertIcon} tone="warning" />
        <Column isFlexible>
          <AppText variant="subheading">{t('sync.unreadable.title')}</AppText>
          <AppText variant="secondary">{t('sync.unreadable.message')}</AppText>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  picture: { borderRadius: radii.pill, overflow: 'hidden' },
  status: { marginTop: 2 },
}));
