import Svg, { G, Path } from 'react-native-svg';

import { fitProjection } from '../../components/fitProjection';
import { buildGaitPaths, formatPathData } from '../../components/sessions/buildGaitPaths';
import { splitIntoGaitLines } from '../../recording/gaitRuns';
import { decodeRoutePreview } from '../../recording/trackCodec';
import { useTheme } from '../../theme';
import { CARD_SIZE } from './cardLayout';

const SIZE = { width: CARD_SIZE.width, height: 430 };
const PADDING = { top: 32, right: 60, bottom: 32, left: 60 };
// Two wide, faint strokes make the glow under the line.
const STROKES = [
  { strokeWidth: 30, opacity: 0.07 },
  { strokeWidth: 17, opacity: 0.16 },
  { strokeWidth: 8, opacity: 1 },
];

/** `lines` must be those of a `PublicRoute`, as the picture leaves the app. */
export function CardRoute({ lines, gaitRuns }) {
  const { colors } = useTheme();
  const pointLists = decodeRoutePreview(lines);
  const project = fitProjection({ ...SIZE, coordinates: pointLists.flat(), padding: PADDING });
  const paths = buildGaitPaths(splitIntoGaitLines(pointLists, gaitRuns), points =>
    formatPathData(points.map(project)),
  );
  return (
    <Svg {...SIZE}>
      {STROKES.map(stroke => (
        <G
          key={stroke.strokeWidth}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
          {...stroke}
        >
          {paths.map(({ gait, pathData }) => (
            <Path key={gait} d={pathData} stroke={colors.gait[gait]} />
          ))}
        </G>
      ))}
    </Svg>
  );
}
