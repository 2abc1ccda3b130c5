import { parseDecimal } from '../../i18n/parseDecimal';

export const ANCESTOR_FIELDS = ['sire', 'dam', 'sireSire', 'sireDam', 'damSire', 'damDam'];
const TEXT_FIELDS = ['name', 'registryId', 'birthYear', ...ANCESTOR_FIELDS];

const mapTextFields = getValue =>
  Object.fromEntries(TEXT_FIELDS.map(name => [name, getValue(name)]));

export function buildFormValues(horse = {}) {
  return {
    ...mapTextFields(name => String(horse[name] ?? '')),
    sex: horse.sex ?? null,
    photo: horse.photo ?? null,
  };
}

export function buildHorseBody(values) {
  return {
    ...mapTextFields(name => values[name].trim() || null),
    birthYear: parseDecimal(values.birthYear),
    sex: values.sex,
    photoId: values.photo?.id ?? null,
  };
}

/** Leaves out unchanged fields, so a co-owner's concurrent edit is kept. */
export function buildHorseChanges(values, initialValues) {
  const initialBody = buildHorseBody(initialValues);
  return Object.fromEntries(
    Object.entries(buildHorseBody(values)).filter(([name, value]) => value !== initialBody[name]),
  );
}

/** Returns the form values that a parsed FEIF ID and the studbook's answer, if any, supply. */
export function buildImportedValues({ parsedId, studbookHorse, currentSex }) {
  // The ID says only that a horse is male, and most ridden males are geldings.
  const maleSex = currentSex === 'stallion' ? 'stallion' : 'gelding';
  const knownEntries = Object.entries(buildFormValues(studbookHorse)).filter(([, value]) => value);
  return {
    registryId: parsedId.registryId,
    birthYear: String(parsedId.birthYear),
    sex: parsedId.isMare ? 'mare' : maleSex,
    ...Object.fromEntries(knownEntries),
  };
}
