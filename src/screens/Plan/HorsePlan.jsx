import emptyIcon from '@iconify-icons/mdi/calendar-blank-outline';
import todayIcon from '@iconify-icons/mdi/calendar-today';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnimatedRef } from 'react-native-reanimated';
import { v4 as createUuid } from 'uuid';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useToast } from '../../components/overlays/Toast';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import fieldLimits from '../../data/fieldLimits.json';
import { hasPermission } from '../../data/horses/permissions';
import { usePlanWeek } from '../../data/plans/hooks';
import { useToday } from '../../hooks/useClockValue';
import { addDays, countDaysBetween, getWeekStart } from '../../i18n/dates';
import { useFormatters } from '../../i18n/useFormatters';
import { ItemEditorSheet } from './ItemEditorSheet';
import { PlannedWeek } from './PlannedWeek';
import { PlanSkeleton } from './PlanSkeleton';
import { RejectedTickBanner } from './RejectedTickBanner';
import { TemplateOffer } from './TemplateOffer';
import { WeekHeader } from './WeekHeader';

const MAX_ITEM_COUNT = fieldLimits.WeekPlanUpdate.items.maxItems;
const NEW_ITEM_DEFAULTS = { title: '', type: 'ride', durationMin: 45, assigneeId: null };

/** The week of `horse` that is `weekOffset` weeks from the current one. */
export function HorsePlan({ horse, horsePicker, weekOffset, onWeekOffsetChange }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { showToast } = useToast();
  const scrollRef = useAnimatedRef();
  const today = useToday();
  const weekStart = addDays(getWeekStart(today), weekOffset * 7);
  const weekQuery = usePlanWeek({ horseId: horse.id, weekStart });
  const [editedItem, setEditedItem] = useState(null);
  const canManage = hasPermission(horse, 'manage_plan');
  const isEditable = canManage && weekOffset >= 0;

  function handleAddItem(day = Math.max(0, countDaysBetween(weekStart, today))) {
    if (weekQuery.data.items.length < MAX_ITEM_COUNT) {
      setEditedItem({ ...NEW_ITEM_DEFAULTS, id: createUuid(), horseId: horse.id, day });
    } else {
      showToast(t('plan.weekIsFull', { maxCount: MAX_ITEM_COUNT }), { isError: true });
    }
  }

  function renderWeek(week) {
    if (week.items.length > 0) {
      return (
        <PlannedWeek
          key={`${horse.id}/${weekStart}`}
          week={week}
          today={today}
          canTick={canManage}
          isEditable={isEditable}
          scrollRef={scrollRef}
          onAddItem={handleAddItem}
          onEditItem={setEditedItem}
        />
      );
    }
    if (isEditable) {
      return <TemplateOffer horse={horse} week={week} onAddItem={handleAddItem} />;
    }
    return (
      <EmptyState
        icon={emptyIcon}
        title={t('plan.empty.title')}
        message={t(weekOffset < 0 ? 'plan.empty.pastWeek' : 'plan.empty.readOnly')}
      />
    );
  }

  return (
    <Screen
      scrollRef={scrollRef}
      onRefresh={weekQuery.refetch}
      header={
        <WeekHeader
          weekStart={weekStart}
          hasAddButton={canManage}
          canAdd={Boolean(isEditable && weekQuery.data)}
          onWeekStep={step => onWeekOffsetChange(weekOffset + step)}
          onAddItem={handleAddItem}
        />
      }
    >
      {horsePicker}
      <OfflineBanner query={weekQuery} />
      <RejectedTickBanner />
      {weekOffset === 0 ? null : (
        <Banner
          tone="accent"
          icon={todayIcon}
          message={t('plan.showCurrentWeek', {
            start: formatShortDate(weekStart),
            end: formatShortDate(addDays(weekStart, 6)),
          })}
          onPress={() => onWeekOffsetChange(0)}
        />
      )}
      <QueryBoundary query={weekQuery} skeleton={<PlanSkeleton />}>
        {renderWeek}
      </QueryBoundary>
      {editedItem?.horseId === horse.id ? (
        <ItemEditorSheet
          week={weekQuery.data}
          item={editedItem}
          onClose={() => setEditedItem(null)}
        />
      ) : null}
    </Screen>
  );
}
