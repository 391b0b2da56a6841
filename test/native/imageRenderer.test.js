import {Image} from 'expo-image';
import {ImageManipulator} from 'expo-image-manipulator';
import {WHOLE_PHOTO} from '../../src/media/photos/photoGeometry.js';
import {imageRenderer} from '../../src/platform/imageRenderer.js';

jest.mock('expo-file-system', () => ({}));
jest.mock('expo-image', () => ({Image: {loadAsync: jest.fn()}}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));

const URI = 'content://media/external/images/media/1';

let reducedPhoto;

beforeEach(() => {
  reducedPhoto = {isAnimated: false, release: jest.fn()};
  Image.loadAsync.mockReset().mockResolvedValue(reducedPhoto);
  ImageManipulator.manipulate.mockReset().mockReturnValue({
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    rotate: jest.fn().mockReturnThis(),
    release() {},
    renderAsync: async () => ({
      width: 1920,
      height: 1440,
      saveAsync: async () => ({uri: 'file:///rendered.jpg'}),
      release() {},
    }),
  });
});

test.each([
  ['a whole photo', WHOLE_PHOTO.region, 1920],
  ['a zoomed photo', {x: 0, y: 0, width: 0.2, height: 0.2}, 4096],
])('%s is decoded at a limited size', async (_, region, sidePx) => {
  await imageRenderer.renderJpeg(URI, {quarterTurns: 0, region});
  expect(Image.loadAsync).toHaveBeenCalledWith(
    {uri: URI},
    {maxWidth: sidePx, maxHeight: sidePx},
  );
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(reducedPhoto);
});

test('an animated image is given to the manipulator as a URI', async () => {
  reducedPhoto.isAnimated = true;
  await imageRenderer.renderJpeg(URI, WHOLE_PHOTO);
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(URI);
});

test('an iOS library photo is decoded by the manipulator alone', async () => {
  await imageRenderer.renderJpeg('ph://1', WHOLE_PHOTO);
  expect(Image.loadAsync).not.toHaveBeenCalled();
});

test('the decoded photo is released when the manipulator fails', async () => {
  ImageManipulator.manipulate.mockImplementation(() => {
    throw new Error('The drawable cannot be converted to a bitmap');
  });
  await expect(imageRenderer.renderJpeg(URI, WHOLE_PHOTO)).rejects.toThrow();
  expect(reducedPhoto.release).toHaveBeenCalled();
});
