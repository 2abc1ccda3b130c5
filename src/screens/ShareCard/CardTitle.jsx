import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatSessionTitle } from '../../components/sessions/formatSessionTitle';
import { getShortHorseName } from '../../data/horses/horseNames';
import { CardText } from './CardText';

const MAX_LARGE_NAME_LENGTH = 11;

export function CardTitle({ session }) {
  const { t } = useTranslation();
  const sessionTitle = formatSessionTitle(t, { ...session, horse: null });
  const name = session.horse ? getShortHorseName(session.horse.name) : sessionTitle;
  const details = [session.horse && sessionTitle, session.rider.displayName];
  return (
    <View>
      <CardText
        size={name.length > MAX_LARGE_NAME_LENGTH ? 'longName' : 'name'}
        color="onFill"
        numberOfLines={2}
      >
        {name}
      </CardText>
      <CardText size="lead" color="onFillSecondary" numberOfLines={2}>
        {details.filter(Boolean).join(' · ')}
      </CardText>
    </View>
  );
}
