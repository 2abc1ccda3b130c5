import removeIcon from '@iconify-icons/mdi/close';
import refusedIcon from '@iconify-icons/mdi/file-alert-outline';
import fileIcon from '@iconify-icons/mdi/file-outline';
import retryIcon from '@iconify-icons/mdi/file-refresh-outline';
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
import { createThemedStyles, useTheme } from '../../theme';

const THUMBNAIL_SIZE = 60;
const FILE_TILE = { icon: fileIcon, color: 'secondaryText', fill: 'mutedSurface' };
const ERROR_TILES = {
  refused: { icon: refusedIcon, color: 'dangerText', fill: 'dangerTint' },
  failed: { icon: retryIcon, color: 'warningText', fill: 'warningTint' },
};

function Thumbnail({ item: { preview, status } }) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (preview && hasRoutePreview(preview)) {
    return <RoutePreview session={preview} isThumbnail style={styles.thumbnail} />;
  }
  const { icon, color, fill } = ERROR_TILES[status] ?? FILE_TILE;
  return (
    <View style={[styles.thumbnail, styles.iconTile, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} size={28} color={color} />
    </View>
  );
}

function describeStatus(t, { status, error, preview }) {
  switch (status) {
    case 'refused':
      return { color: 'dangerText', text: t(`gpx.refusals.${error.code}`) };
    case 'failed':
      return { color: 'warningText', text: translateError(t, error) };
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

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.md },
  iconTile: { alignItems: 'center', justifyContent: 'center' },
  removeButton: { marginHorizontal: -spacing.sm },
}));
