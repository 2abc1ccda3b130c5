import { useTranslation } from 'react-i18next';

import { reviewRuns } from '../../classPrograms/review';
import { usePreviousProgramRuns } from '../../data/classPrograms/hooks';
import { SectionTitle } from '../SectionTitle';
import { RunReviewCard } from './RunReviewCard';

function getComparisonStatus({ data, isLoading, failureCount }) {
  if (data) {
    return 'loaded';
  }
  return isLoading && failureCount === 0 ? 'loading' : 'unavailable';
}

/** The measurements of each program run in `session`, or nothing when it has none. */
export function ProgramReview({ session }) {
  const { t } = useTranslation();
  const query = usePreviousProgramRuns(session);
  const reviews = reviewRuns(session.programRuns, query.data);

  if (reviews.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('programs.review.title')} />
      {reviews.map((review, index) => (
        <RunReviewCard
          key={index}
          review={review}
          runNumber={reviews.length > 1 ? index + 1 : null}
          comparisonStatus={getComparisonStatus(query)}
        />
      ))}
    </>
  );
}
