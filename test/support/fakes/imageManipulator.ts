import { fileSystemModule, writeCacheFile } from './fileSystem';

/** Saving keeps only the dimensions, as encoding a real image again drops its EXIF. */
function createImage({ width, height }) {
  const content = JSON.stringify({ width, height });
  return {
    width,
    height,
    saveAsync: async () => ({ uri: writeCacheFile('ImageManipulator/photo.jpg', content) }),
    release() {},
  };
}

function manipulate(uri) {
  let size = JSON.parse(new fileSystemModule.File(uri).textSync());
  const context = {
    resize({ width, height }) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
      return context;
    },
    renderAsync: async () => createImage(size),
    release() {},
  };
  return context;
}

export const imageManipulatorModule = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg' },
};
