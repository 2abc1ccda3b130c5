import membersIcon from '@iconify-icons/mdi/account-multiple-plus-outline';
import plusIcon from '@iconify-icons/mdi/plus';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MemberRow } from '../../components/horses/MemberRow';
import { ListRow } from '../../components/ListRow';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { HorseFollowBar } from '../../components/people/HorseFollowBar';
import { TodayPlanSection } from '../../components/plan/TodayPlanSection';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RoundIconButton } from '../../components/RoundIconButton';
import { SectionTitle } from '../../components/SectionTitle';
import { SessionRow, SessionRowsSkeleton } from '../../components/sessions/SessionRow';
import { useHorseMembers } from '../../data/horses/hooks';
import { hasPermission } from '../../data/horses/permissions';
import { useWeeklyStatistics } from '../../data/horses/useWeeklyStatistics';
import { useHorseSessions } from '../../data/sessions/hooks';
import { EmptyDiary } from './EmptyDiary';
import { GaitProfileSection } from './GaitProfileSection';
import { ShoeingCard } from './ShoeingCard';
import { WeeklyStatisticsCard } from './WeeklyStatisticsCard';

const LATEST_SESSION_COUNT = 3;

// A tagged ride adds distance without adding a session.
const isEmptyWeek = week => week.sessionCount === 0 && week.distanceM === 0;

/** Absent for a horse without training, where an empty chart would hide the first action. */
function WeeklyStatistics({ horse }) {
  const isDiaryEmpty = useHorseSessions(horse.id).data?.length === 0;
  const skeleton = (
    <LoadingSkeleton>
      <SkeletonBlock height={240} />
    </LoadingSkeleton>
  );
  return (
    <QueryBoundary query={useWeeklyStatistics(horse.id)} skeleton={skeleton}>
      {weeks =>
        isDiaryEmpty && weeks.every(isEmptyWeek) ? null : <WeeklyStatisticsCard weeks={weeks} />
      }
    </QueryBoundary>
  );
}

function LatestSessions({ horse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessionsQuery = useHorseSessions(horse.id);
  const sessionCount = sessionsQuery.data?.length ?? 0;
  const canLog = hasPermission(horse, 'log_session');
  return (
    <>
      <SectionTitle title={t('horses.diary.latest')}>
        {sessionCount > 0 && canLog ? (
          <RoundIconButton
            icon={plusIcon}
            variant="muted"
            label={t('horses.diary.logSession')}
            onPress={() => navigation.navigate('QuickLog', { horseId: horse.id })}
          />
        ) : null}
      </SectionTitle>
      <QueryBoundary query={sessionsQuery} skeleton={<SessionRowsSkeleton />}>
        {sessions =>
          sessionCount === 0 ? (
            <EmptyDiary horse={horse} />
          ) : (
            sessions
              .slice(0, LATEST_SESSION_COUNT)
              .map(session => <SessionRow key={session.id} session={session} isRiderShown />)
          )
        }
      </QueryBoundary>
      {sessionCount > LATEST_SESSION_COUNT ? (
        <Button
          variant="plain"
          size="small"
          label={t('horses.diary.showAll')}
          onPress={() => navigation.setParams({ tab: 'diary' })}
        />
      ) : null}
    </>
  );
}

function Members({ horse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: members } = useHorseMembers(horse.id);
  const canManage = hasPermission(horse, 'manage_members');
  if (!members) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('horses.members.title')} />
      <Card padding="rows">
        {members.map(member => (
          <MemberRow
            key={member.user.id}
            member={member}
            onPress={() => navigation.push('RiderProfile', { userId: member.user.id })}
          />
        ))}
        {canManage ? (
          <ListRow
            icon={membersIcon}
            title={t('horses.members.manage')}
            subtitle={t('horses.members.manageHint')}
            onPress={() => navigation.navigate('HorseMembers', { horseId: horse.id })}
          />
        ) : null}
      </Card>
    </>
  );
}

export function OverviewTab({ horse }) {
  return (
    <>
      <ShoeingCard horse={horse} />
      <WeeklyStatistics horse={horse} />
      <TodayPlanSection horse={horse} />
      <LatestSessions horse={horse} />
      {horse.role ? <GaitProfileSection horse={horse} /> : null}
      <Members horse={horse} />
      {horse.role ? <HorseFollowBar horse={horse} /> : null}
    </>
  );
}
