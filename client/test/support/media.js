// expo-image-picker, expo-image-manipulator and expo-sharing. Like the real ones, the first two
// leave their results in folders of the cache.
import { randomUUID } from 'node:crypto';
import { File, Paths } from './fileSystem';

export const media = {};

export const resetMedia = () =>
  Object.assign(media, {
    isCameraAllowed: true,
    picture: { content: 'HEIC', width: 3024, height: 4032 },
    shared: [],
  });
resetMedia();

const cacheFile = (folder, content) => {
  const file = new File(Paths.cache, folder, randomUUID());
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
};

export const requestCameraPermissionsAsync = async () => ({ granted: media.isCameraAllowed });

export const launchImageLibraryAsync = async () => {
  if (!media.picture) return { canceled: true, assets: null };
  const { content, ...size } = media.picture;
  return { canceled: false, assets: [{ uri: cacheFile('ImagePicker', content), ...size }] };
};

export const launchCameraAsync = async () => {
  if (!media.isCameraAllowed) throw new Error('Missing camera permission');
  return launchImageLibraryAsync();
};

export const SaveFormat = { JPEG: 'jpeg' };

// A re-encoded picture's content says what was done to it.
export const ImageManipulator = {
  manipulate: (uri) => {
    let { width } = media.picture;
    const saveAsync = async ({ format, base64 }) => {
      const content = `${format} of ${new File(uri).textSync()}, ${width} wide`;
      return {
        uri: cacheFile('ImageManipulator', content),
        base64: base64 ? btoa(content) : undefined,
      };
    };
    return {
      resize: (size) => {
        width = size.width;
      },
      renderAsync: async () => ({ saveAsync, release: () => {} }),
      release: () => {},
    };
  },
};

export const shareAsync = async (uri, options) => {
  media.shared.push({ uri, ...options });
};
