import stableIcon from '@iconify-icons/mdi/barn';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';

export const describeStable = (t, { region, memberCount }) =>
  `${region} · ${t('people.stables.memberCount', { count: memberCount })}`;

/** A `StableDetail`. Other props go to the `ListRow`. */
export function StableRow({ stable, ...props }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar id={stable.id} icon={stableIcon} size={44} />}
      title={stable.name}
      subtitle={describeStable(t, stable)}
      {...props}
    />
  );
}
