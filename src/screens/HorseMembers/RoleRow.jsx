import ownerIcon from '@iconify-icons/mdi/crown-outline';
import riderIcon from '@iconify-icons/mdi/horse-human';
import coownerIcon from '@iconify-icons/mdi/key-outline';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Column } from '../../components/Stack';

const ROLE_ICONS = { owner: ownerIcon, coowner: coownerIcon, rider: riderIcon };

/** Says what `horseRole` may do. Other props go to the `ListRow`. */
export function RoleRow({ horseRole, ...props }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={ROLE_ICONS[horseRole]}
      title={t(`horses.roles.${horseRole}`)}
      subtitle={t(`horses.roleDescriptions.${horseRole}`)}
      {...props}
    />
  );
}

export function RoleLegend() {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SectionTitle title={t('horses.members.roles')} />
      <Card padding="rows">
        {Object.keys(ROLE_ICONS).map(role => (
          <RoleRow key={role} horseRole={role} />
        ))}
      </Card>
    </Column>
  );
}
