import followIcon from '@iconify-icons/mdi/crosshairs-gps';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContourBackground } from '../../components/ContourBackground';
import { MapPill } from '../../components/ride/MapPill';
import { RoundIconButton } from '../../components/RoundIconButton';
import { BackButton } from '../../components/ScreenHeader';
import { Row } from '../../components/Stack';
import { useServices } from '../../runtime/contexts';
import { createThemedStyles, useTheme } from '../../theme';
import { extendTrail } from './extendTrail';
import { STATUS_APPEARANCES } from './statusAppearances';

/** Frames the positions received since it opened, until the viewer moves the map. */
export function LiveMap({ position, status }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapView } = useServices().views;
  const { colors, radii, sizes, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const [trail, setTrail] = useState([]);
  const [frozenFrame, setFrozenFrame] = useState(null);
  const [mapKey, setMapKey] = useState(0);
  const { icon, iconColor, fill = 'pictureShade' } = STATUS_APPEARANCES[status];
  const padding = {
    top: insets.top + sizes.saddleTarget,
    bottom: radii.hero + spacing.xl,
    left: sizes.target,
    right: sizes.target,
  };

  // The map frames anew only when the bounds change, so for a rider at rest it is remounted.
  function followRider() {
    setFrozenFrame(null);
    setMapKey(mapKey + 1);
  }

  if (position && position.t !== trail.at(-1)?.t) {
    setTrail(extendTrail(trail, position));
  }

  return (
    <View style={styles.container}>
      {position ? (
        <View style={styles.container} onTouchStart={() => setFrozenFrame(frozenFrame ?? trail)}>
          <MapView
            key={mapKey}
            isInteractive
            accessibilityLabel={t('live.view.map')}
            polylines={[{ id: 'trail', color: colors.accentText, coordinates: trail }]}
            markers={[{ id: 'rider', kind: 'position', coordinate: position }]}
            fitCoordinates={frozenFrame ?? trail}
            padding={padding}
            style={StyleSheet.absoluteFill}
          />
        </View>
      ) : (
        <ContourBackground />
      )}
      <Row gap="sm" justify="space-between" style={[styles.topBar, { top: insets.top }]}>
        <BackButton variant="overlay" />
        <MapPill
          aria-live="polite"
          icon={icon}
          iconColor={iconColor}
          label={t(`live.view.status.${status}`)}
          style={{ backgroundColor: colors[fill] }}
        />
      </Row>
      {frozenFrame ? (
        <RoundIconButton
          icon={followIcon}
          variant="overlay"
          label={t('live.view.follow')}
          style={styles.followButton}
          onPress={followRider}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  container: { flex: 1 },
  topBar: { position: 'absolute', left: spacing.lg, right: spacing.lg, marginTop: spacing.sm },
  followButton: { position: 'absolute', right: spacing.lg, bottom: radii.hero + spacing.md },
}));
