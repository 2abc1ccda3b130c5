import { useIsCompact } from '../../hooks/useIsCompact';
import checkIcon from '@iconify-icons/mdi/check';
import horseshoeIcon from '@iconify-icons/mdi/horseshoe';
import settingsIcon from '@iconify-icons/mdi/tune-variant';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/overlays/Toast';
import { RoundIconButton } from '../../components/RoundIconButton';
import { Column, Row } from '../../components/Stack';
import { useUpdateHorse } from '../../data/horses/hooks';
import { hasPermission } from '../../data/horses/permissions';
import { getShoeingStatus } from '../../data/horses/shoeing';
import { useToday } from '../../hooks/useClockValue';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';
import { ShoeingSheet } from './ShoeingSheet';

const TEXT_COLORS = { upcoming: 'onFill', due: 'warningText', overdue: 'dangerText' };

function ShoeingCountdown({ dueDate, status: { state, dayCount } }) {
  const { t } = useTranslation();
  const { formatLongDate, formatShortDate } = useFormatters();
  const formatDate = useIsCompact() ? formatShortDate : formatLongDate;
  const color = TEXT_COLORS[state];
  const secondaryColor = state === 'upcoming' ? 'onFillSecondary' : color;
  return (
    <Row accessible gap="md">
      <Icon icon={horseshoeIcon} size={32} color={color} />
      <Column isFlexible>
        <AppText variant="label" color={secondaryColor}>
          {t(state === 'overdue' ? 'horses.shoeing.overdue' : 'horses.shoeing.next')}
        </AppText>
        <AppText variant="subheading" color={color}>
          {formatDate(dueDate)}
        </AppText>
      </Column>
      <Row align="baseline" gap="xs">
        <AppText variant="cardNumber" color={color}>
          {dayCount === 0 ? t('common.today') : dayCount}
        </AppText>
        {dayCount === 0 ? null : (
          <AppText variant="control" color={secondaryColor}>
            {t('horses.shoeing.dayUnit', { count: dayCount })}
          </AppText>
        )}
      </Row>
    </Row>
  );
}

/** One tap overwrites the last date, so the button then offers to restore it. */
function ShodTodayButton({ horse, today }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showErrorToast } = useToast();
  const updateHorse = useUpdateHorse(horse.id);
  const [previousDate, setPreviousDate] = useState(null);
  const isShodToday = horse.lastShoeingDate === today;
  const canUndo = isShodToday && previousDate !== null;

  function handlePress() {
    if (!canUndo) {
      setPreviousDate(horse.lastShoeingDate);
    }
    const lastShoeingDate = canUndo ? previousDate : today;
    updateHorse.mutate({ lastShoeingDate }, { onError: showErrorToast });
  }

  return (
    <Button
      variant="light"
      size="small"
      icon={canUndo ? null : checkIcon}
      label={t(canUndo ? 'horses.shoeing.undo' : 'horses.shoeing.shodToday')}
      isBusy={updateHorse.isPending}
      isDisabled={isShodToday ? !canUndo : false}
      onPress={handlePress}
      style={styles.mainAction}
    />
  );
}

export function ShoeingCard({ horse }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = getShoeingStatus(horse, today);
  const canEdit = hasPermission(horse, 'edit');
  const openSheet = () => setIsSheetOpen(true);

  if (!horse.role || (!status && !canEdit)) {
    return null;
  }
  return (
    <>
      {status ? (
        <Card variant="inverse" style={styles[status.state]}>
          <ShoeingCountdown dueDate={horse.shoeingDueDate} status={status} />
          {canEdit ? (
            <Row gap="sm">
              <ShodTodayButton horse={horse} today={today} />
              <RoundIconButton
                icon={settingsIcon}
                label={t('horses.shoeing.edit')}
                onPress={openSheet}
              />
            </Row>
          ) : null}
        </Card>
      ) : (
        <Card padding="rows">
          <ListRow
            icon={horseshoeIcon}
            title={t('horses.shoeing.start')}
            subtitle={t('horses.shoeing.reminderNote')}
            onPress={openSheet}
          />
        </Card>
      )}
      {isSheetOpen ? <ShoeingSheet horse={horse} onClose={() => setIsSheetOpen(false)} /> : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  due: { backgroundColor: colors.warningTint },
  overdue: { backgroundColor: colors.dangerTint },
  mainAction: { flex: 1 },
}));
