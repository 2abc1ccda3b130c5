/** A rider has no name until their profile is set up. */
export const getRiderName = (t, rider) => rider.displayName ?? t('people.unnamed');
