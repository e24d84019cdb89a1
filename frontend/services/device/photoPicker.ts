import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Platform } from 'react-native';

const MAX_EDGE_PIXELS = 1024;
const JPEG_QUALITY = 0.8;
const IOS_DISMISSAL_DURATION_MS = 600;
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] };

export type PhotoSource = 'camera' | 'library';
export type PhotoPickResult = { status: 'picked'; uri: string } | { status: 'canceled' | 'denied' | 'failed' };

/** Re-encoding drops the GPS metadata and converts HEIC, which the server cannot read. */
async function encodeJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return result.uri;
}

/** iOS returns the photo before the picker is dismissed. A Modal that unmounts before then stays on screen. */
async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

/** Resolves to a resized JPEG. Only the camera needs a permission: the system picker shares just the chosen photo. */
export async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  try {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
    if (!asset) return { status: 'canceled' };
    const [uri] = await Promise.all([encodeJpeg(asset), waitForPickerDismissal()]);
    return { status: 'picked', uri };
  } catch {
    return { status: 'failed' };
  }
}
