import { getPhotoResize } from '../mediaLimits';

test('a wide photo is resized by its width', () => {
  expect(getPhotoResize({ width: 2049, height: 1000 })).toEqual({ width: 2048 });
});

test('a tall photo is resized by its height', () => {
  expect(getPhotoResize({ width: 3024, height: 4032 })).toEqual({ height: 2048 });
});

test('a photo whose longest edge is 2048 is not resized', () => {
  expect(getPhotoResize({ width: 2048, height: 2048 })).toBeUndefined();
});
