import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { fitDimensions } from '../../utils/uploads/fitDimensions';

const MAX_BYTES = 800_000;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;
/** Tried in order until the file fits in MAX_BYTES. */
const ENCODINGS = [
  { maxSide: 1600, quality: 0.8 },
  { maxSide: 1600, quality: 0.6 },
  { maxSide: 1200, quality: 0.6 },
  { maxSide: 800, quality: 0.5 },
];

/** Re-encodes a photo of any format as a JPEG file within the server's limits, and returns its URI. */
export async function compressPhoto(uri: string): Promise<string> {
  for (const { maxSide, quality } of ENCODINGS) {
    const image = await renderWithin(uri, maxSide);
    const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true });
    image.release();
    if (file.base64 && file.base64.length * BYTES_PER_BASE64_CHARACTER <= MAX_BYTES) return file.uri;
  }
  throw new Error(`the photo exceeds ${MAX_BYTES} bytes in every encoding`);
}

/** Measures the decoded image, because the picker's dimensions can ignore the EXIF orientation. */
async function renderWithin(uri: string, maxSide: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const resized = await context.resize(fitDimensions(original, maxSide)).renderAsync();
  // A decoded camera photo holds about 50 MB of native memory, which the garbage collector does not see.
  original.release();
  context.release();
  return resized;
}
