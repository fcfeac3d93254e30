import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { FilePicker, PickedFile } from '../fileServices';

const PHOTO_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 0.8,
  // JPEG instead of HEIC, which the recipient of a shared copy may be unable to open.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function toPickedPhoto({ assets }: ImagePickerResult): PickedFile | null {
  const asset = assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.fileName ?? null,
    mimeType: asset.mimeType ?? 'image/jpeg',
    byteCount: asset.fileSize ?? new File(asset.uri).size,
  };
}

export const deviceFilePicker: FilePicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  takePhoto: async () => toPickedPhoto(await launchCameraAsync(PHOTO_OPTIONS)),
  pickPhoto: async () => toPickedPhoto(await launchImageLibraryAsync(PHOTO_OPTIONS)),
  async pickFile(mimeTypes) {
    // Without the cache copy, iOS makes one plaintext copy instead of two, and Android none.
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      byteCount: asset.size ?? new File(asset.uri).size,
    };
  },
  readFile: (uri) => new File(uri).bytes(),
};
