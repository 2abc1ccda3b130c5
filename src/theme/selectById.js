/** Selects the same option for the same `id` every time, for a rider's or horse's own colour. */
export function selectById(options, id) {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return options[checksum % options.length];
}
