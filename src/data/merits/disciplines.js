/** Free-text disciplines that differ only in case are one discipline. */
export const getDisciplineKey = discipline => discipline.toLowerCase();

function summarizeDiscipline(results) {
  const [latest, previous] = results;
  const scores = results.map(result => result.score).reverse();
  return {
    discipline: latest.discipline,
    results,
    scores,
    bestScore: Math.max(...scores),
    scoreChange: previous ? Math.round((latest.score - previous.score) * 100) / 100 : null,
  };
}

/**
 * Groups `results`, given newest first. A group's `scores` run oldest first, and its `scoreChange`
 * compares the last two.
 */
export function summarizeDisciplines(results) {
  const keys = new Set(results.map(result => getDisciplineKey(result.discipline)));
  return [...keys].map(key =>
    summarizeDiscipline(results.filter(result => getDisciplineKey(result.discipline) === key)),
  );
}
