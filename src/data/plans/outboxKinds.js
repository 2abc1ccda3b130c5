import planIcon from '@iconify-icons/mdi/calendar-check';

import { queryKeys } from '../queryKeys';
import { tickPlanItem, untickPlanItem } from './endpoints';
import { cacheTicks } from './pendingTicks';

export const planOutboxKinds = {
  setPlanTick: {
    send: (api, payload) => (payload.isDone ? tickPlanItem : untickPlanItem)(api, payload),
    updateCache: (queryClient, payload) => cacheTicks(queryClient, 'setPlanTick', payload),
    invalidatedKeys: [queryKeys.plans],
    causeKeysByStatus: { 403: 'plan.outbox.forbidden' },
    describe: ({ isDone, title, date }, { t, formatters }) => ({
      icon: planIcon,
      title: t(isDone ? 'plan.outbox.tick' : 'plan.outbox.untick'),
      subtitle: `${title} · ${formatters.formatShortDate(date)}`,
    }),
  },
};
