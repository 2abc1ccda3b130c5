import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { downsamplePointLists } from '../../components/sessions/downsamplePointLists';
import { splitIntoGaitLines } from '../../recording/gaitRuns';
import { useServices } from '../../runtime/contexts';
import { useTheme } from '../../theme';

/** Fills its parent with a map of a non-empty route. Other props go to the `MapView`. */
export function SessionMap({ pointLists, gaitRuns, ...props }) {
  const { t } = useTranslation();
  const { MapView } = useServices().views;
  const { colors } = useTheme();
  const overlays = useMemo(() => {
    const drawnPointLists = downsamplePointLists(pointLists);
    const fitCoordinates = drawnPointLists.flat();
    return {
      fitCoordinates,
      polylines: splitIntoGaitLines(drawnPointLists, gaitRuns).map(line => ({
        ...line,
        color: colors.gait[line.gait],
      })),
      markers: [
        { id: 'start', kind: 'start', coordinate: fitCoordinates[0] },
        { id: 'end', kind: 'end', coordinate: fitCoordinates.at(-1) },
      ],
    };
  }, [colors, gaitRuns, pointLists]);
  return (
    <MapView
      accessibilityLabel={t('sessions.detail.map')}
      style={StyleSheet.absoluteFill}
      {...overlays}
      {...props}
    />
  );
}
