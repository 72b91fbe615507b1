import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { type ImagePickerResult, launchImageLibraryAsync } from 'expo-image-picker';
import { AppState } from 'react-native';
import { CURRENCIES } from '../../../tests/marketData';
import { buildUser, closeApp, getSentBodies, renderApp, server } from '../../../tests/renderApp';

jest.mock('expo-camera', () => ({
  CameraView: (props: object) => jest.requireActual('react').createElement('View', { testID: 'camera', ...props }),
  useCameraPermissions: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('../../../services/uploads/compressPhoto', () => ({ compressPhoto: async (uri: string) => uri }));

async function openForm(countryCode = 'SA') {
  server.onGet('/currencies').reply(200, CURRENCIES);
  const university = { id: 'university-1', name: 'Palm Coast', nameAr: '', countryCode, status: 'approved' } as const;
  await renderApp('CreateListing', { user: buildUser({ university }) });
  await screen.findByLabelText('Title');
}

function publish(fields: Record<string, string>) {
  for (const [label, text] of Object.entries({ Title: 'Linear Algebra', Price: '60', ...fields })) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  fireEvent.press(screen.getByRole('button', { name: 'Publish' }));
}

async function openScanner(permission: { granted: boolean; canAskAgain: boolean }) {
  const readPermission = jest.fn();
  jest.mocked(useCameraPermissions).mockReturnValue([permission, jest.fn(), readPermission] as never);
  await openForm();
  fireEvent.press(screen.getByRole('button', { name: 'Scan barcode' }));
  return readPermission;
}

test.each([
  ['SA', '٣٥٫٥', { price: 35.5, currency: 'SAR' }],
  ['KW', '2.125', { price: 2.125, currency: 'KWD' }],
  ['SA', '0', { price: 0, currency: 'SAR' }],
])('in %s the price %s is sent exactly', async (countryCode, price, expected) => {
  await openForm(countryCode);

  publish({ Price: price });

  await waitFor(() => expect(getSentBodies('post', '/listings')).toMatchObject([expected]));
});

test.each([
  [{ Price: '2.125' }, /too many decimal places/],
  [{ Price: '1,250' }, /thousands or decimals/],
  [{ Price: '10001' }, /highest price is 10,000/],
  [{ Price: '', Title: '', 'ISBN (optional)': '123' }, /Enter a number/],
  [{ 'ISBN (optional)': '9780306406158' }, /ISBN isn't valid/],
])('%j gets an inline error and is not sent', async (fields, message) => {
  await openForm();

  publish(fields);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getSentBodies('post', '/listings')).toEqual([]);
});

test('the draft survives a failed request and a restart', async () => {
  server.onPost('/listings').networkError();
  await openForm();
  publish({ Title: 'Geology' });
  await screen.findByText(/can't reach Zameel/);

  closeApp();
  await openForm();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Geology');
});

test('a scanned barcode fills the ISBN', async () => {
  await openScanner({ granted: true, canAskAgain: true });

  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: '9780306406157' });

  await waitFor(() => expect(screen.getByLabelText('ISBN (optional)')).toHaveDisplayValue('978-0306406157'));
});

test('the barcode of another product is refused', async () => {
  await openScanner({ granted: true, canAskAgain: true });

  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: '4006381333931' });

  expect(screen.getByText(/barcode isn't an ISBN/)).toBeOnTheScreen();
});

test('a denied camera points to the settings', async () => {
  await openScanner({ granted: false, canAskAgain: false });

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('the camera permission is read again on return from the settings', async () => {
  const readPermission = await openScanner({ granted: false, canAskAgain: false });
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];

  act(() => listener?.('active'));

  expect(readPermission).toHaveBeenCalled();
});

test('Start over removes a photo that failed to upload', async () => {
  const picked = { canceled: false, assets: [{ uri: 'file:///cover.heic' }] };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(picked as ImagePickerResult);
  server.onPost('/uploads').networkError();
  await openForm();
  fireEvent.press(screen.getByRole('button', { name: 'Add photos' }));
  await screen.findByRole('button', { name: 'Upload photo 1 again' });

  fireEvent.press(screen.getByRole('button', { name: 'Start over' }));
  await screen.findByText(/will be cleared/);
  fireEvent.press(screen.getByRole('button', { name: 'Start over' }));

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Upload photo 1 again' })).toBeNull());
});
