import { buildHorse } from '../../../test/factories/horses';
import { parseRegistryId } from '../../data/horses/registryId';
import { buildFormValues, buildHorseChanges, buildImportedValues } from './horseFormValues';

const parsedId = parseRegistryId('IS1986186055');

test('sends only changed fields, and an emptied one as null', () => {
  const initialValues = buildFormValues(buildHorse({ sire: 'Orri' }));

  const changes = buildHorseChanges({ ...initialValues, name: ' Nótt ', sire: ' ' }, initialValues);

  expect(changes).toEqual({ name: 'Nótt', sire: null });
});

test.each([
  [null, 'gelding'],
  ['mare', 'gelding'],
  ['stallion', 'stallion'],
])('a male ID turns the sex %s into %s', (currentSex, expected) => {
  expect(buildImportedValues({ parsedId, currentSex }).sex).toBe(expected);
});

test('leaves alone what the studbook does not know', () => {
  const studbookHorse = { name: 'Orri', sex: 'stallion', birthYear: null, sire: null };

  expect(buildImportedValues({ parsedId, studbookHorse })).toEqual({
    registryId: 'IS1986186055',
    birthYear: '1986',
    name: 'Orri',
    sex: 'stallion',
  });
});
