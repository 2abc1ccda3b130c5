import { buildResult } from '../../../test/factories/merits';
import { summarizeDisciplines } from './disciplines';

const buildResults = scores => scores.map(score => buildResult({ score }));

test('finds the best score', () => {
  expect(summarizeDisciplines(buildResults([6.1, 6.43, 5.9]))[0].bestScore).toBe(6.43);
});

test('compares the latest score with the one before', () => {
  expect(summarizeDisciplines(buildResults([6.1, 6.43, 5.9]))[0].scoreChange).toBe(-0.33);
});

test('has no score change after one start', () => {
  expect(summarizeDisciplines(buildResults([6.1]))[0].scoreChange).toBeNull();
});

test('groups disciplines regardless of case', () => {
  const results = ['Stilpass', 'T3', 'stilpass'].map(discipline => buildResult({ discipline }));

  expect(summarizeDisciplines(results).map(({ discipline }) => discipline)).toEqual([
    'Stilpass',
    'T3',
  ]);
});
