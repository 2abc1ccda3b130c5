import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../runtime/contexts';
import { createFormatters } from './createFormatters';

export function useFormatters() {
  const { t, i18n } = useTranslation();
  const { clock } = useServices();
  const { language } = i18n;
  return useMemo(() => createFormatters({ language, t, clock }), [language, t, clock]);
}
