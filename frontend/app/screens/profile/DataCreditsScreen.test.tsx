import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '../../../tests/renderApp';

test('a credit opens its source', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp('DataCredits');

  fireEvent.press(screen.getByRole('button', { name: 'GeoNames' }));

  expect(openUrl).toHaveBeenCalledWith('https://www.geonames.org');
});
