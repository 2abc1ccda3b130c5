/** By award tier. `metal` runs from highlight to shadow, and `engraving` is the icon and number. */
export const MEDAL_PALETTES = {
  bronze: { metal: ['#F6CBA2', '#B9713A'], engraving: '#54290C', ribbon: '#274DD3' },
  silver: { metal: ['#F7F9FC', '#9BA6B8'], engraving: '#2F3A4D', ribbon: '#274DD3' },
  gold: { metal: ['#FFEBA1', '#DB9A12'], engraving: '#5E3B00', ribbon: '#274DD3' },
  cobalt: { metal: ['#7F9DFF', '#1C38A8'], engraving: '#FFFFFF', ribbon: '#F0B429' },
};
