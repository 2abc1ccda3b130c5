import { parseDecimal } from '../../i18n/parseDecimal';

/** Rules for a text field. Spread the field's entry of `data/fieldLimits.json` into the options. */
export function buildTextRules(t, { isRequired = false, maxLength = Infinity }) {
  return {
    validate(text) {
      const characterCount = [...text.trim()].length;
      if (isRequired && characterCount === 0) {
        return t('common.validation.required');
      }
      return characterCount <= maxLength || t('common.validation.tooLong', { maxLength });
    },
  };
}

/** Rules for a typed number, which the form then reads with `parseDecimal`. */
export function buildNumberRules(t, { isRequired = false, isInteger = false, minimum, maximum }) {
  return {
    validate(text) {
      if (text.trim() === '') {
        return !isRequired || t('common.validation.required');
      }
      const value = parseDecimal(text);
      if (isInteger && !Number.isInteger(value)) {
        return t('common.validation.integer');
      }
      if (value === null) {
        return t('common.validation.number');
      }
      return (
        (value >= minimum && value <= maximum) || t('common.validation.range', { minimum, maximum })
      );
    },
  };
}
