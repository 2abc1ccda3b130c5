import { fireEvent, render, screen } from '@testing-library/react-native';

import { TextField } from './TextField';

const buildField = value => <TextField label="Namn" value={value} onChangeText={() => {}} />;

test('shows typed text before the new value arrives', () => {
  render(buildField(''));

  fireEvent.changeText(screen.getByLabelText('Namn'), 'Glói');

  expect(screen.getByLabelText('Namn')).toHaveDisplayValue('Glói');
});

test('shows a value that its owner replaces', () => {
  render(buildField('Glói'));

  screen.rerender(buildField('Hrafna'));

  expect(screen.getByLabelText('Namn')).toHaveDisplayValue('Hrafna');
});
