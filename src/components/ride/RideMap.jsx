import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../runtime/contexts';
import { useTheme } from '../../theme';
import { ContourBackground } from '../ContourBackground';
import { buildTrackOverlays } from './trackOverlays';
import { useRecorderState } from './useRecorderState';

/** Fills the parent with the current ride's track. Props, such as `circles`, go to the `MapView`. */
export function RideMap(props) {
  const { t } = useTranslation();
  const { MapView } = useServices().views;
  const { colors } = useTheme();
  const trackChunks = useRecorderState(state => state.trackChunks);
  const position = useRecorderState(state => state.position);

  if (!position && trackChunks.length === 0) {
    return <ContourBackground />;
  }
  return (
    <MapView
      accessibilityLabel={t('record.map')}
      style={StyleSheet.absoluteFill}
      {...buildTrackOverlays({ trackChunks, position, gaitColors: colors.gait })}
      {...props}
    />
  );
}
