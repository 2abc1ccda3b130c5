const joinIds = records => records.map(({ id }) => id).join();

/** Returns only the edited fields, so that a save cannot undo changes made on another phone. */
export function findSessionChanges(initialValues, { notes, photos, companions }) {
  return {
    ...(notes.trim() !== initialValues.notes && { notes: notes.trim() }),
    ...(joinIds(photos) !== joinIds(initialValues.photos) && { photos }),
    ...(joinIds(companions) !== joinIds(initialValues.companions) && { companions }),
  };
}
