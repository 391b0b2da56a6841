import {screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  createAsset,
  drawQuadrants,
  readQuadrants,
} from '../support/createMediaTestApp.js';
import {
  connectTv,
  pressButton,
  renderApp,
  selectTab,
  startTv,
} from '../support/renderApp.jsx';
import {waitUntil} from '../support/waitUntil.js';

async function addPhotos({files, mediaLibrary}) {
  const createPhoto = async (fileName, colors) =>
    createAsset(
      files,
      'photo',
      fileName,
      await drawQuadrants(colors).toBuffer(),
    );
  mediaLibrary.setPermission('photo', 'granted');
  mediaLibrary.setAssets([
    await createPhoto('First.jpg', ['white', 'black', 'black', 'white']),
    await createPhoto('Second.jpg', ['red', 'lime', 'blue', 'yellow']),
  ]);
}

async function readFetchedImage(tv, index) {
  const {body} = await waitUntil(() => tv.getRequests('image')[index]);
  return readQuadrants(body);
}

async function castFirstPhoto() {
  const tv = await startTv();
  await renderApp({tv, preparePlatform: addPhotos});
  await selectTab('Media');
  await connectTv();
  await selectTab('Photos');
  await pressButton('Open photo First');
  await readFetchedImage(tv, 0);
  await screen.findByText('Showing on Living Room TV');
  return tv;
}

test('acceptance check 12: swiping and rotating shows the next photo turned by 90° on the TV', async () => {
  const tv = await castFirstPhoto();

  fireGestureHandler(getByGestureTestId('photo-pan'), [
    {translationX: -20},
    {translationX: -400, velocityX: -600},
  ]);
  await screen.findByRole('heading', {name: 'Second'});
  await readFetchedImage(tv, 1);
  await pressButton('Rotate');

  expect(await readFetchedImage(tv, 2)).toEqual({
    width: 810,
    height: 1080,
    colors: ['blue', 'red', 'yellow', 'lime'],
  });
  expect(tv.getMedia().url).toBe(tv.getRequests('image')[2].url);
});

test('pinching into a corner shows that corner on the TV', async () => {
  const tv = await castFirstPhoto();
  const focus = {focalX: 0, focalY: 0};

  fireGestureHandler(getByGestureTestId('photo-pinch'), [
    {scale: 1, ...focus},
    {scale: 1, ...focus},
    {scale: 3, ...focus},
    {scale: 3, ...focus},
  ]);

  expect((await readFetchedImage(tv, 1)).colors).toEqual(
    Array(4).fill('white'),
  );
});
