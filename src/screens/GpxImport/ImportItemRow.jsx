import removeIcon from '@iconify-icons/mdi/close';
import refusedIcon from '@iconify-icons/mdi/file-alert-outline';
import fileIcon from '@iconify-icons/mdi/file-outline';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RoundIconButton } from '../../components/RoundIconButton';
import { hasRoutePreview, RoutePreview } from '../../components/sessions/RoutePreview';
import { Column } from '../../components/Stack';
import { translateError } from '../../i18n/translateError';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

const THUMBNAIL_SIZE = 60;

function Thumbnail({ item: { preview, error } }) {
  const styles = useStyles();
  if (preview && hasRoutePreview(preview)) {
    return <RoutePreview session={preview} isThumbnail style={styles.thumbnail} />;
  }
  return (
    <View style={[styles.thumbnail, styles.iconTile, error && styles.errorTile]}>
      <Icon
        icon={error ? refusedIcon : fileIcon}
        size={28}
        color={error ? 'dangerText' : 'secondaryText'}
      />
    </View>
  );
}

function describeStatus(t, { status, error, preview }) {
  switch (status) {
    case 'refused':
      return { color: 'dangerText', text: t(`gpx.refusals.${error.code}`) };
    case 'failed':
      return { color: 'dangerText', text: translateError(t, error) };
    case 'ready':
      return preview.untimedPointCount > 0
        ? {
            color: 'warningText',
            text: t('gpx.untimedPoints', { count: preview.untimedPointCount }),
          }
        : null;
    default:
      return {
        color: status === 'imported' ? 'success' : 'accentText',
        text: t(`gpx.statuses.${status}`),
      };
  }
}

export const ImportItemRow = memo(function ImportItemRowView({ item, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration, formatKilometres, formatShortDate, formatTime } = useFormatters();
  const { preview } = item;
  const title = preview?.name ?? item.file.name;
  const note = describeStatus(t, item);

  return (
    <Card style={styles.card}>
      <Thumbnail item={item} />
      <Column accessible isFlexible>
        {preview ? (
          <AppText variant="secondary">
            {`${formatShortDate(preview.startedAt)} · ${formatTime(preview.startedAt)}`}
          </AppText>
        ) : null}
        <AppText variant="subheading" numberOfLines={2}>
          {title}
        </AppText>
        {preview ? (
          <AppText variant="control">
            {`${formatKilometres(preview.distanceM)} ${t('common.units.km')} · ${formatDuration(preview.durationS)}`}
          </AppText>
        ) : null}
        {note ? (
          <AppText variant="secondary" color={note.color}>
            {note.text}
          </AppText>
        ) : null}
      </Column>
      {item.status === 'ready' ? (
        <RoundIconButton
          icon={removeIcon}
          variant="plain"
          label={t('gpx.removeFile', { title })}
          onPress={() => onRemove(item.id)}
          style={styles.removeButton}
        />
      ) : null}
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.md },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.mutedSurface,
  },
  errorTile: { backgroundColor: colors.dangerTint },
  removeButton: { marginHorizontal: -spacing.sm },
}));
