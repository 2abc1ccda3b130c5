import planIcon from '@iconify-icons/mdi/calendar-check';

import { queryKeys } from '../queryKeys';
import { tickPlanItem, untickPlanItem } from './endpoints';

export const planOutboxKinds = {
  setPlanTick: {
    send: (api, payload) => (payload.isDone ? tickPlanItem : untickPlanItem)(api, payload),
    invalidatedKeys: [queryKeys.plans],
    describe: ({ isDone, title, date }, { t, formatters }) => ({
      icon: planIcon,
      title: t(isDone ? 'plan.outbox.tick' : 'plan.outbox.untick'),
      subtitle: `${title} · ${formatters.formatShortDate(date)}`,
    }),
  },
};
