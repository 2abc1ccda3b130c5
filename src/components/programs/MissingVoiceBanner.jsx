import voiceOffIcon from '@iconify-icons/mdi/volume-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserRuntime } from '../../runtime/contexts';
import { Banner } from '../Banner';
import { useRunnerState } from './useRunnerState';

export function MissingVoiceBanner() {
  const { t } = useTranslation();
  const { programRunner } = useUserRuntime();
  const isVoiceAvailable = useRunnerState(state => state.isVoiceAvailable);

  useEffect(() => {
    programRunner.checkVoice();
  }, [programRunner]);

  return isVoiceAvailable ? null : (
    <Banner icon={voiceOffIcon} message={t('programs.missingVoice')} />
  );
}
