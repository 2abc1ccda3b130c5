import { randomUUID } from 'node:crypto';

import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { addHorseMember, createHorse, launchHorseProfile, openOwnHorse } from './support/horses';

async function createSharedHorse(role) {
  const owner = await createAccount();
  const member = await createAccount({ displayName: 'Ylva Ström' });
  const horse = await createHorse(owner);
  await addHorseMember({ owner, horse, member, role });
  return { owner, member, horse };
}

test(
  'a co-owner renames the horse but cannot delete it',
  { tag: '@acceptance-6' },
  async ({ phone }) => {
    const { member, horse } = await createSharedHorse('coowner');
    await launchHorseProfile(phone, member, horse);

    await phone.pressButton('Redigera häst');
    await phone.fillField('Namn', 'Nótt från Åsgården');
    await phone.pressButton('Spara');
    await expect(phone.getByRole('heading', 'Nótt från Åsgården')).toBeVisible();

    await phone.pressButton('Fler val');
    await expect(phone.getByRole('button', 'Lämna teamet')).toBeVisible();
    await expect(phone.getByRole('button', 'Ta bort hästen')).toHaveCount(0);
    await expect(member.api.delete(`/horses/${horse.id}`)).rejects.toMatchObject({ status: 403 });
  },
);

test(
  'a rider logs a session but cannot change the photo',
  { tag: '@acceptance-7' },
  async ({ phone }) => {
    const { owner, member, horse } = await createSharedHorse('rider');
    await launchHorseProfile(phone, member, horse);

    await phone.pressButton('Logga pass');
    await phone.pressButton('Spara pass');

    await expect
      .poll(() => owner.api.get(`/horses/${horse.id}/sessions`))
      .toMatchObject({ items: [{ rider: { id: member.id } }] });
    await expect(phone.getByRole('radio', 'Pass 1')).toBeVisible();
    await expect(phone.getByRole('button', 'Redigera häst')).toHaveCount(0);
    await expect(
      member.api.patch(`/horses/${horse.id}`, { photoId: randomUUID() }),
    ).rejects.toMatchObject({ status: 403 });
  },
);

test('the owner finds a rider and adds them as co-owner', async ({ phone }) => {
  const owner = await createAccount();
  const displayName = `Ylva ${randomUUID()}`;
  const member = await createAccount({ displayName });
  await launchHorseProfile(phone, owner, await createHorse(owner));

  await phone.getByText('Hantera teamet').click();
  await phone.pressButton('Lägg till person');
  await phone.page.getByRole('searchbox').fill(displayName);
  await phone.getByText(displayName).click();
  await phone.page.getByRole('radio', { name: 'Delägare' }).click();
  await phone.pressButton('Lägg till');

  await expect(phone.getByRole('button', `${displayName} Delägare`)).toBeVisible();
  expect(await member.api.get('/horses')).toMatchObject({ items: [{ role: 'coowner' }] });
});

test('the owner becomes a co-owner after a transfer', async ({ phone }) => {
  const { owner, horse } = await createSharedHorse('rider');
  await launchHorseProfile(phone, owner, horse);

  await phone.pressButton('Fler val');
  await phone.pressButton('Överlåt hästen');
  await phone.pressButton('Ylva Ström Medryttare');
  await phone.pressButton('Överlåt');

  await expect(phone.getByText('Delägare · du')).toBeVisible();
});

test('a rider who leaves returns to an empty list', async ({ phone }) => {
  const { member, horse } = await createSharedHorse('rider');
  await phone.launch(member);
  await openOwnHorse(phone, horse.name);

  await phone.pressButton('Fler val');
  await phone.pressButton('Lämna teamet');
  await phone.pressButton('Lämna');

  await expect(phone.getByText('Ingen häst än')).toBeVisible();
});
