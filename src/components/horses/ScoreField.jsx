import { useTranslation } from 'react-i18next';

import { parseDecimal } from '../../i18n/parseDecimal';
import { FormTextField } from '../forms/FormTextField';
import { buildNumberRules } from '../forms/validationRules';

function hasAtMostTwoDecimals(text) {
  const score = parseDecimal(text);
  return score === null || Number(score.toFixed(2)) === score;
}

/** A `FormTextField` for a score with two decimals. `limits` are options of `buildNumberRules`. */
export function ScoreField({ limits, requiredMessage = false, ...props }) {
  const { t } = useTranslation();
  const validate = {
    range: buildNumberRules(t, limits).validate,
    precision: text => hasAtMostTwoDecimals(text) || t('merits.tooManyDecimals'),
  };
  return (
    <FormTextField inputMode="decimal" rules={{ required: requiredMessage, validate }} {...props} />
  );
}
