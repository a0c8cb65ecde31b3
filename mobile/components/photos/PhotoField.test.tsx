import { beforeEach, expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { Provider } from 'react-redux';
import { store } from '@/store/store';
import { fakeServer, ok } from '@/test/fakeServer';
import { PhotoField } from './PhotoField';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///gallery/shelf.heic' }] }),
}));
jest.mock('@/services/photos/toJpeg', () => ({ toJpeg: async () => 'file:///cache/shelf.jpg' }));

const onChange = jest.fn();
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

beforeEach(() => {
  onChange.mockClear();
  render(
    <Provider store={store}>
      <PhotoField label="Images" purpose="product" value={['/uploads/old']} onChange={onChange} />
    </Provider>,
  );
});

it('answers a denied camera with a message, a link to settings and the gallery', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  fakeServer(() => ok({ url: '/uploads/new' }));

  await press('Take photo');
  await screen.findByText(/not allowed to use the camera/);
  expect(launchCameraAsync).not.toHaveBeenCalled();

  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  await press('Choose from gallery');
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(['/uploads/old', '/uploads/new']));
});

it('keeps a photo whose upload was cut, and sends it again under the same id', async () => {
  const cut = fakeServer(() => 'no-signal');
  await press('Choose from gallery');
  await screen.findByText('Photos not uploaded yet: 1.');
  expect(onChange).not.toHaveBeenCalled();

  const retried = fakeServer(() => ok({ url: '/uploads/new' }));
  await press('Retry');
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(['/uploads/old', '/uploads/new']));
  expect(retried.map(({ params }) => params)).toEqual(cut.map(({ params }) => params));
});
