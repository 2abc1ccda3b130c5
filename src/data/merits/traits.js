import fieldLimits from '../fieldLimits.json';

/** The two parts of an assessment: their API fields, and their traits in the order of the protocol. */
export const TRAIT_GROUPS = [
  {
    name: 'conformation',
    marksField: 'conformationParts',
    totalField: 'conformationTotal',
    traits: Object.keys(fieldLimits.ConformationMarks),
  },
  {
    name: 'riding',
    marksField: 'ridingParts',
    totalField: 'ridingTotal',
    traits: Object.keys(fieldLimits.RidingMarks),
  },
];

export const MARK_LIMITS = fieldLimits.RidingMarks.tolt;
