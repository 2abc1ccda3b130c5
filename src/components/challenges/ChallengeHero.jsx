import horseshoeIcon from '@iconify-icons/mdi/horseshoe';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useClockValue';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { Column, Row } from '../Stack';
import { WatermarkCard } from '../WatermarkCard';
import { formatChallengeStatus } from './formatChallengeStatus';

/** A challenge's status and title over an optional large `value` and its `unit`. */
export function ChallengeHero({
  challenge,
  value,
  valueVariant = 'display',
  unit,
  children,
  ...props
}) {
  const { t } = useTranslation();
  const styles = useStyles();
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
      {value ? (
        <Row
          accessible
          role="group"
          aria-label={`${value} ${unit}`}
          align="baseline"
          isWrapping
          style={styles.headline}
        >
          <AppText variant={valueVariant} color="onFill">
            {value}
          </AppText>
          <AppText variant="subheading" color="onFill">
            {unit}
          </AppText>
        </Row>
      ) : null}
      {children}
    </WatermarkCard>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ headline: { columnGap: spacing.sm } }));
