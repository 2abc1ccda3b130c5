import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlays/Toast';
import { formatSessionTitle } from '../../components/sessions/formatSessionTitle';
import { getTrack } from '../../data/sessions/endpoints';
import { useSessionTrack } from '../../data/sessions/hooks';
import { shareGpx } from '../../gpx/exportGpx';
import { useUserRuntime } from '../../runtime/contexts';

/** Returns a function that opens the share sheet with the author's ride as a GPX file. */
export function useGpxExport(session) {
  const { t } = useTranslation();
  const { api, services, userId } = useUserRuntime();
  const { showErrorToast } = useToast();
  const { data: loadedTrack } = useSessionTrack(session.id, { enabled: false });

  return async function exportRide() {
    try {
      const track = loadedTrack ?? (await getTrack(api, session.id));
      const title = formatSessionTitle(t, session);
      await shareGpx({ services, session: { ...session, track }, userId, title });
    } catch (error) {
      showErrorToast(error);
    }
  };
}
