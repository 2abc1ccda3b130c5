import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserRuntime } from '../../runtime/contexts';
import { useToast } from '../overlays/Toast';
import { LocationSheet } from './LocationSheet';

/**
 * Returns `resumeRide()`, which resolves to whether the ride is recording again, and the
 * `locationSheet` element that explains a refused permission.
 */
export function useResumeRide() {
  const { t } = useTranslation();
  const { recorder } = useUserRuntime();
  const { showToast } = useToast();
  const [refusedPermission, setRefusedPermission] = useState(null);

  async function resumeRide() {
    const outcome = await recorder.resume();
    if (outcome === 'limit') {
      showToast(t('record.unsaved.reasons.limit'), { isError: true });
    } else if (outcome !== 'granted' && outcome !== 'idle') {
      setRefusedPermission(outcome);
    }
    return outcome === 'granted';
  }

  const locationSheet = refusedPermission ? (
    <LocationSheet permission={refusedPermission} onClose={() => setRefusedPermission(null)} />
  ) : null;
  return { resumeRide, locationSheet };
}
