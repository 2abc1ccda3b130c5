import mapIcon from '@iconify-icons/mdi/map-marker-outline';
import shareIcon from '@iconify-icons/mdi/share-variant';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Metric } from '../../components/Metric';
import { useToast } from '../../components/overlays/Toast';
import { Column, Row } from '../../components/Stack';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../runtime/contexts';

const JUST_NOW_MS = 5000;

/** The age of the last position, the ride's totals, and the means to pass the position on. */
export function PositionDetails({ position, ageMs, rider }) {
  const { t } = useTranslation();
  const { clock, deepLinks, shareSheet } = useServices();
  const { formatDuration, formatElapsedTime, formatKilometres, formatTime } = useFormatters();
  const { showErrorToast } = useToast();
  const isCompact = useIsCompact();
  // Decimal points in every language, as maps apps and emergency services expect.
  const degrees = [position.lat.toFixed(5), position.lng.toFixed(5)];
  const coordinates = degrees.join(', ');
  const mapQuery = degrees.join(',');
  const time = formatTime(clock.now() - ageMs);
  const isCurrent = ageMs < JUST_NOW_MS;

  function openMapsApp() {
    const url = Platform.select({
      ios: `https://maps.apple.com/?ll=${mapQuery}&q=${mapQuery}`,
      default: `geo:${mapQuery}?q=${mapQuery}`,
    });
    return deepLinks.openUrl(url).catch(showErrorToast);
  }

  function sharePosition() {
    const url = `https://www.google.com/maps/search/?api=1&query=${mapQuery}`;
    const text = t('live.view.positionText', { name: rider.displayName, time, coordinates, url });
    return shareSheet.shareText(text).catch(showErrorToast);
  }

  return (
    <>
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <Metric
            size="hero"
            label={t('live.view.lastPosition', { time })}
            value={isCurrent ? t('live.view.justNow') : formatDuration(ageMs / 1000)}
            unit={isCurrent ? null : t('live.view.ago')}
          />
          <AppText selectable variant="secondary">
            {coordinates}
          </AppText>
        </Column>
        <Column gap="xs">
          <Metric
            size="row"
            label={t('record.distance')}
            value={formatKilometres(position.distanceM, 2)}
            unit={t('common.units.km')}
          />
          <Metric
            size="row"
            label={t('record.time')}
            value={formatElapsedTime(position.durationS)}
          />
        </Column>
      </Row>
      <Row gap="sm" isWrapping>
        <Button
          variant="muted"
          size="small"
          icon={isCompact ? null : mapIcon}
          label={t('live.view.openMaps')}
          style={styles.button}
          onPress={openMapsApp}
        />
        <Button
          variant="muted"
          size="small"
          icon={isCompact ? null : shareIcon}
          label={t('live.view.sharePosition')}
          style={styles.button}
          onPress={sharePosition}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
