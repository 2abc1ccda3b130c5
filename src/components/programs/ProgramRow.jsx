import bullhornIcon from '@iconify-icons/mdi/bullhorn';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getProgramTitle } from '../../classPrograms/cueTexts';
import { buildProgram } from '../../classPrograms/programs';
import { useUserRuntime } from '../../runtime/contexts';
import { ListRow } from '../ListRow';
import { getCueModeLabel } from './programLabels';

/** The chosen class, for Record's set-up. It opens the picker. */
export function ProgramRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useStore(useUserRuntime().programSettings.store);
  const program = buildProgram(settings.classProgramId, settings);
  const phaseCountLabel = t('programs.phaseCount', { phaseCount: program.phases.length });
  return (
    <ListRow
      icon={bullhornIcon}
      title={getProgramTitle(t, program.id)}
      subtitle={`${getCueModeLabel(t, program)} · ${phaseCountLabel}`}
      onPress={() => navigation.navigate('ProgramPicker')}
    />
  );
}
