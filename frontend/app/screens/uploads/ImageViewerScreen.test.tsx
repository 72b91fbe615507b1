import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../tests/renderApp';

test('a thumbnail switches the shown photo', async () => {
  await renderApp('ImageViewer', { params: { urls: ['/uploads/a', '/uploads/b'], initialIndex: 1 } });

  fireEvent.press(screen.getByRole('radio', { name: 'Photo 1 of 2' }));

  expect(screen.getByRole('img', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
});
