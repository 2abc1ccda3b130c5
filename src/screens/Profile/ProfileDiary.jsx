import diaryIcon from '@iconify-icons/mdi/notebook-outline';
import { useTranslation } from 'react-i18next';

import { AwardsPreview } from '../../components/awards/AwardsPreview';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { SectionTitle } from '../../components/SectionTitle';
import { SessionRow, SessionRowsSkeleton } from '../../components/sessions/SessionRow';
import { useRefreshProfile } from '../../data/people/hooks';
import { useUserSessions } from '../../data/sessions/hooks';
import { HorseStrip } from './HorseStrip';

const renderSession = ({ item }) => <SessionRow session={item} />;

/** The scrolling part of a profile: `children`, then the rider's awards, horses and sessions. */
export function ProfileDiary({ riderId, horses, emptyMessage, emptyAction, children }) {
  const { t } = useTranslation();
  const sessionsQuery = useUserSessions(riderId);
  const refreshProfile = useRefreshProfile(riderId);
  return (
    <QueryList
      query={sessionsQuery}
      header={
        <>
          {children}
          <AwardsPreview userId={riderId} />
          {horses.length > 0 ? <HorseStrip horses={horses} /> : null}
          <SectionTitle title={t('people.diary.title')} />
        </>
      }
      renderItem={renderSession}
      skeleton={<SessionRowsSkeleton />}
      emptyState={
        <EmptyState
          icon={diaryIcon}
          title={t('people.diary.emptyTitle')}
          message={emptyMessage}
          action={emptyAction}
        />
      }
      onRefresh={refreshProfile}
    />
  );
}
