import arrowDownIcon from '@iconify-icons/mdi/arrow-down';
import arrowUpIcon from '@iconify-icons/mdi/arrow-up';
import editIcon from '@iconify-icons/mdi/pencil-outline';
import deleteIcon from '@iconify-icons/mdi/trash-can-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/overlays/ActionSheet';
import { useConfirmation } from '../../components/overlays/ConfirmationDialog';
import { useStartActions } from '../../components/plan/useStartActions';
import { SESSION_TYPE_ICONS } from '../../components/sessions/sessionIcons';
import { addDays, dayjs } from '../../i18n/dates';
import { useFormatters } from '../../i18n/useFormatters';
import { moveRow } from './weekRows';

/** The menu of the item at `rowIndex`. Its two moves are the alternative to dragging. */
export function ItemActionSheet({
  rows,
  rowIndex,
  today,
  isEditable,
  onEdit,
  onItemsChange,
  onClose,
}) {
  const { item } = rows[rowIndex];
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWithPattern } = useFormatters();
  const requestConfirmation = useConfirmation();
  const startActions = useStartActions(item, today);

  function buildMoveAction(toIndex, { icon, sameDayLabel }) {
    const targetRow = rows[toIndex];
    if (!targetRow) {
      return null;
    }
    const weekday = formatWithPattern(addDays(item.weekStart, targetRow.day), 'dddd');
    return {
      icon,
      label: targetRow.day === item.day ? sameDayLabel : t('plan.move.toDay', { weekday }),
      onPress: () => onItemsChange(moveRow(rows, rowIndex, toIndex)),
    };
  }

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('plan.delete.title', { title: item.title }),
      message: t('plan.delete.message', { weekNumber: dayjs(item.weekStart).isoWeek() }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onItemsChange(rows.filter(row => row.item && row.id !== item.id).map(row => row.item));
    }
  }

  const sessionAction = item.session && {
    label: t('plan.showSession'),
    icon: SESSION_TYPE_ICONS[item.type],
    onPress: () => navigation.navigate('SessionDetail', { sessionId: item.session.id }),
  };
  const editActions = [
    { label: t('common.edit'), icon: editIcon, onPress: () => onEdit(item) },
    buildMoveAction(rowIndex - 1, { icon: arrowUpIcon, sameDayLabel: t('plan.move.up') }),
    buildMoveAction(rowIndex + 1, { icon: arrowDownIcon, sameDayLabel: t('plan.move.down') }),
    { label: t('common.delete'), icon: deleteIcon, isDestructive: true, onPress: handleDelete },
  ];

  return (
    <ActionSheet
      title={item.title}
      actions={[...startActions, sessionAction, ...(isEditable ? editActions : [])]}
      onClose={onClose}
    />
  );
}
