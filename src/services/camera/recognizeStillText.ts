import { CachesDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';
import { extractTextFromImage } from 'expo-text-extractor';
import type { Image } from 'react-native-nitro-image';
import type { CameraPhotoOutput } from 'react-native-vision-camera';

// With a fixed path, the next scan also deletes a still that a killed process left behind.
const STILL_PATH = `${CachesDirectoryPath}/scanner-still.jpg`;
const STILL_WIDTH = 1440;
const JPEG_QUALITY_PERCENT = 90;

/** Releases the native pixel buffer of `resource` as soon as `operation` settles. */
async function disposeAfter<Resource extends { dispose: () => void }, Result>(
  resource: Resource,
  operation: (resource: Resource) => Promise<Result>,
): Promise<Result> {
  try {
    return await operation(resource);
  } finally {
    resource.dispose();
  }
}

/** Resizing redraws the pixels upright. The iOS recognizer ignores EXIF orientation. */
function redrawUpright(image: Image): Promise<Image> {
  return image.resizeAsync(STILL_WIDTH, Math.round((STILL_WIDTH * image.height) / image.width));
}

async function recognizeImageText(image: Image): Promise<string> {
  try {
    await image.saveToFileAsync(STILL_PATH, 'jpg', JPEG_QUALITY_PERCENT);
    return (await extractTextFromImage(STILL_PATH)).join('\n');
  } finally {
    await unlink(STILL_PATH);
  }
}

/** Captures a still from `photoOutput`, returns its lines of text and deletes it. */
export async function recognizeStillText(photoOutput: CameraPhotoOutput): Promise<string> {
  const photo = await photoOutput.capturePhoto({ flashMode: 'off', enableShutterSound: false }, {});
  const image = await disposeAfter(photo, () => photo.toImageAsync());
  // On Android a resize to the same size shares its source's bitmap, so `image` has to outlive it.
  return disposeAfter(image, async () =>
    disposeAfter(await redrawUpright(image), recognizeImageText),
  );
}
