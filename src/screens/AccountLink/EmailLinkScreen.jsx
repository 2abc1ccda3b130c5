import { getQueryError } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useEmailLinkPreview } from '../../data/auth/hooks';
import { LinkFailure } from './LinkFailure';
import { LinkRedemption } from './LinkRedemption';
import { LinkSkeleton } from './LinkSkeleton';

function LinkContent({ code }) {
  const query = useEmailLinkPreview(code);
  const error = getQueryError(query);

  function handleRetry() {
    query.refetch();
  }

  if (query.data) {
    return <LinkRedemption code={code} link={query.data} />;
  }
  return error ? <LinkFailure error={error} onRetry={handleRetry} /> : <LinkSkeleton />;
}

export function EmailLinkScreen({ route }) {
  return (
    <Screen header={<ScreenHeader dismissal="close" />}>
      <LinkContent code={route.params?.code ?? ''} />
    </Screen>
  );
}
