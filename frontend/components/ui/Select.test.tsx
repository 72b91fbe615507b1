import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../../locales/i18n';
import { menu$ } from '../../stores/overlays';
import { Select } from './Select';

const OPTIONS = [
  { value: 'good', label: 'Good' },
  { value: 'fair', label: 'Fair' },
];

function renderSelect(onChange = jest.fn()) {
  render(
    <I18nextProvider i18n={i18n}>
      <Select label="Condition" options={OPTIONS} value="good" onChange={onChange} />
    </I18nextProvider>,
  );
  return screen.getByRole('combobox', { name: 'Condition' });
}

test('a screen reader gets the chosen option as the value', () => {
  expect(renderSelect()).toHaveAccessibilityValue({ text: 'Good' });
});

test('a screen reader chooses from a menu', () => {
  const onChange = jest.fn();
  fireEvent(renderSelect(onChange), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

  menu$.peek()?.actions.at(-1)?.onPress();

  expect(onChange).toHaveBeenCalledWith('fair');
});
