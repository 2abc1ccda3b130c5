import { ProgramPickerScreen } from '../../screens/ProgramPicker/ProgramPickerScreen';

export const programRoutes = [
  {
    name: 'ProgramPicker',
    component: ProgramPickerScreen,
    path: 'programs',
    isDark: true,
    isForm: true,
  },
];
