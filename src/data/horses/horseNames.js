// The preposition before the breeding farm, in the languages of the FEIF countries.
const ORIGIN_PATTERN = /\s+(från|frá|fra|fran|von|vom|van|from|af|av|de|du|di)\s+\S.*$/i;

/** Returns "Hrafna" for "Hrafna från Åsgården". */
export function getShortHorseName(name) {
  return name.replace(ORIGIN_PATTERN, '');
}

/** Returns the short name of `horse`, or its full name if another of `horses` has the same one. */
export function getDistinctHorseName(horse, horses) {
  const shortName = getShortHorseName(horse.name);
  const hasCollision = horses.some(
    ({ id, name }) =>
      id !== horse.id && getShortHorseName(name).toLowerCase() === shortName.toLowerCase(),
  );
  return hasCollision ? horse.name : shortName;
}
