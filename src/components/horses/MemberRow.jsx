import { useTranslation } from 'react-i18next';

import { useUserRuntime } from '../../runtime/contexts';
import { UserAvatar } from '../Avatar';
import { ListRow } from '../ListRow';

/** A member of a horse and their role. Other props go to the `ListRow`. */
export function MemberRow({ member: { user, role }, ...props }) {
  const { t } = useTranslation();
  const { userId } = useUserRuntime();
  const details = [
    t(`horses.roles.${role}`),
    user.id === userId ? t('horses.members.you') : user.stable?.name,
  ];
  return (
    <ListRow
      leading={<UserAvatar user={user} />}
      title={user.displayName}
      subtitle={details.filter(Boolean).join(' · ')}
      {...props}
    />
  );
}
