import { useMemo } from 'react';

import { useSessionTrack } from '../../data/sessions/hooks';
import { decodeRoutePreview, decodeTrack } from '../../recording/trackCodec';

/**
 * Returns the measured `trackPointLists`, and `routePointLists` for a map, which come from the
 * session's simplified preview until the track has loaded.
 */
export function useSessionRoute({ id, source, routePreview }) {
  const trackQuery = useSessionTrack(id, { enabled: source === 'gps' });
  const track = trackQuery.data;
  const trackPointLists = useMemo(() => decodeTrack(track), [track]);
  const previewPointLists = useMemo(() => decodeRoutePreview(routePreview), [routePreview]);
  return {
    trackQuery,
    trackPointLists,
    routePointLists: track ? trackPointLists : previewPointLists,
    isTrimmed: track?.isTrimmed ?? false,
  };
}
