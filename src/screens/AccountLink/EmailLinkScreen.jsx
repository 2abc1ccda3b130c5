import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useEmailLinkPreview } from '../../data/auth/hooks';
import { ExpiredLink } from './ExpiredLink';
import { LinkRedemption } from './LinkRedemption';
import { LinkSkeleton } from './LinkSkeleton';

export function EmailLinkScreen({ route }) {
  const code = route.params?.code ?? '';
  const query = useEmailLinkPreview(code);

  return (
    <Screen header={<ScreenHeader dismissal="close" />}>
      {query.error?.code === 'link_expired' ? (
        <ExpiredLink />
      ) : (
        <QueryBoundary query={query} skeleton={<LinkSkeleton />}>
          {link => <LinkRedemption code={code} link={link} />}
        </QueryBoundary>
      )}
    </Screen>
  );
}
