import liveOffIcon from '@iconify-icons/mdi/access-point-off';

import { endLiveShare } from './endpoints';

export const liveShareOutboxKinds = {
  endLiveShare: {
    send: endLiveShare,
    deletesRecord: true,
    describe: (_payload, { t }) => ({
      icon: liveOffIcon,
      title: t('live.outbox.title'),
      subtitle: t('live.outbox.subtitle'),
    }),
  },
};
