import groupIcon from '@iconify-icons/mdi/account-group-outline';
import phoneIcon from '@iconify-icons/mdi/cellphone-remove';
import deleteIcon from '@iconify-icons/mdi/delete-outline';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { HorseAvatar } from '../../components/horses/HorseAvatar';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';

const EFFECTS = [
  { name: 'erased', icon: deleteIcon, tone: 'danger' },
  { name: 'phone', icon: phoneIcon, tone: 'danger' },
  { name: 'kept', icon: groupIcon, tone: 'accent' },
];

function HorseOutcomeRow({ horse, successor }) {
  const { t } = useTranslation();
  const outcome = successor
    ? t('privacy.deletion.horseTransferred', { name: successor.displayName })
    : t('privacy.deletion.horseDeleted');
  return (
    <ListRow
      leading={<HorseAvatar horse={horse} size={40} />}
      title={horse.name}
      subtitle={outcome}
    />
  );
}

export function DeletionEffects({ horses }) {
  const { t } = useTranslation();
  return (
    <>
      <Card padding="rows">
        {EFFECTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconBadge icon={icon} tone={tone} size={40} />}
            title={t(`privacy.deletion.effects.${name}.title`)}
            subtitle={t(`privacy.deletion.effects.${name}.text`)}
          />
        ))}
      </Card>
      {horses.length > 0 ? (
        <>
          <SectionTitle title={t('privacy.deletion.horses')} />
          <Card padding="rows">
            {horses.map(outcome => (
              <HorseOutcomeRow key={outcome.horse.id} {...outcome} />
            ))}
          </Card>
        </>
      ) : null}
    </>
  );
}
