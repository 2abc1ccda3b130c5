import { useMemo } from 'react';

import { useUserSessions } from '../../data/sessions/hooks';
import { decodeRoutePreview } from '../../recording/trackCodec';
import { useUserRuntime } from '../../runtime/contexts';
import { darkColors } from '../../theme/colors';
import { hasRoutePreview } from '../sessions/RoutePreview';

/**
 * Returns the `polylines` and `coordinates` of the rider's latest recorded route, which are empty
 * without one. It stands in for the phone's location, which is never read outside a ride.
 */
export function useLatestRoute() {
  const { data: sessions } = useUserSessions(useUserRuntime().userId);
  const routePreview = sessions?.find(hasRoutePreview)?.routePreview;
  return useMemo(() => {
    const lines = decodeRoutePreview(routePreview);
    const color = darkColors.sectionTitle;
    return {
      coordinates: lines.flat(),
      polylines: lines.map((coordinates, index) => ({ id: index, color, coordinates })),
    };
  }, [routePreview]);
}
