import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** In an Android release an asset is a raw resource with no path, until `downloadAsync` copies it out. */
async function readFromFile(assetId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`The asset ${name} has no file`);
  return new File(localUri).base64();
}

async function readFromServer(assetId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}`);
  const blob = await response.blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^.*?base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const readAssetBase64 = Platform.select({ web: readFromServer, default: readFromFile });
