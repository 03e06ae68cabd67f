import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** In an Android release an asset is a raw resource with no path, until `downloadAsync` copies it out. */
async function fileOf(assetId: number): Promise<File> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`The asset ${name} has no file`);
  return new File(localUri);
}

async function responseOf(assetId: number): Promise<Response> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}`);
  return response;
}

const base64Of = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export const readAssetBase64 = Platform.select<(assetId: number) => Promise<string>>({
  web: async (assetId) => base64Of(await (await responseOf(assetId)).blob()),
  default: async (assetId) => (await fileOf(assetId)).base64(),
});

export const readAssetBytes = Platform.select<(assetId: number) => Promise<Uint8Array>>({
  web: async (assetId) => new Uint8Array(await (await responseOf(assetId)).arrayBuffer()),
  default: async (assetId) => (await fileOf(assetId)).bytes(),
});
