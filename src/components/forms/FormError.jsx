import { useTranslation } from 'react-i18next';

import { translateError } from '../../i18n/translateError';
import { Banner } from '../Banner';

/** Shows why a submission failed. Put it beside the submit button, where it is always in view. */
export function FormError({ error }) {
  const { t } = useTranslation();
  return error ? <Banner tone="danger" message={translateError(t, error)} /> : null;
}
