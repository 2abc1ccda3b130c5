import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** Loads the next page of a `query` that is listed without endless scroll. Absent on the last page. */
export function NextPageButton({ query, label }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      variant="plain"
      size="small"
      label={query.isFetchNextPageError ? t('common.retry') : (label ?? t('common.showMore'))}
      isBusy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
