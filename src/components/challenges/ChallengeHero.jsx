import horseshoeIcon from '@iconify-icons/mdi/horseshoe';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useClockValue';
import { useIsCompact } from '../../hooks/useIsCompact';
import { AppText } from '../AppText';
import { Column, Row } from '../Stack';
import { WatermarkCard } from '../WatermarkCard';
import { formatChallengeStatus } from './formatChallengeStatus';

/** A challenge's status and title over one large `value` and its `unit`. */
export function ChallengeHero({
  challenge,
  value,
  valueVariant = 'display',
  unit,
  children,
  ...props
}) {
  const { t } = useTranslation();
  const today = useToday();
  const isCompact = useIsCompact();
  const isActive = challenge.startDate <= today && today <= challenge.endDate;
  return (
    <WatermarkCard icon={horseshoeIcon} variant={isActive ? 'accent' : 'inverse'} {...props}>
      <Column gap="xs">
        <AppText variant="label" color="onFillSecondary">
          {formatChallengeStatus(t, challenge, today)}
        </AppText>
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'} color="onFill">
          {challenge.title}
        </AppText>
      </Column>
      <Row
        accessible
        role="group"
        aria-label={`${value} ${unit}`}
        align="baseline"
        gap="xs"
        isWrapping
      >
        <AppText variant={valueVariant} color="onFill">
          {value}
        </AppText>
        <AppText variant="subheading" color="onFill">
          {unit}
        </AppText>
      </Row>
      {children}
    </WatermarkCard>
  );
}
