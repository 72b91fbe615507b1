import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildUser, renderApp } from '../../tests/renderApp';

const params = { urls: ['/uploads/1'], initialIndex: 0 };

test("a signed-in user's image request has the session token", async () => {
  await renderApp('ImageViewer', { params, user: buildUser() });

  expect(screen.UNSAFE_getByType(Image).props.source.headers).toEqual({ Authorization: 'Bearer test-token' });
});

test("a guest's image request has no headers", async () => {
  await renderApp('ImageViewer', { params });

  expect(screen.UNSAFE_getByType(Image).props.source.headers).toBeUndefined();
});
