const DEFAULT_LEGS = [{ durationS: 120, speedMs: 3.5 }];

/** Starts a ride from any tab, with the choices that the Record tab has. */
export async function startRide(phone) {
  await phone.openTab('Record');
  await phone.pressButton(phone.t('record.start'));
  await phone.getByRole('button', phone.t('record.pause')).waitFor();
}

/** Rides each `{durationS, speedMs}` of `legs` without waiting. */
export async function rideLegs(phone, legs = DEFAULT_LEGS) {
  for (const leg of legs) {
    await phone.advanceRide(leg);
  }
}

export const endRide = phone => phone.pressButton(phone.t('record.end'));

/** Records a whole ride and leaves the phone on Save ride. */
export async function recordRide(phone, legs) {
  await startRide(phone);
  await rideLegs(phone, legs);
  await endRide(phone);
}
