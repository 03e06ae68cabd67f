import { File as PhoneFile, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** One name for every image, so that old ones do not pile up in the cache. */
const FILE_NAME = 'seat-view.png';
const MIME_TYPE = 'image/png';

/** `offered` covers a cancelled share sheet too: phones do not say which it was. */
type ShareOutcome = 'offered' | 'downloaded';

const base64Of = (dataUrl: string) => dataUrl.slice(dataUrl.indexOf(',') + 1);

async function shareOnPhone(pngDataUrl: string): Promise<ShareOutcome> {
  const file = new PhoneFile(Paths.cache, FILE_NAME);
  file.write(base64Of(pngDataUrl), { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: MIME_TYPE, UTI: 'public.png' });
  return 'offered';
}

function download(file: File) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function shareInBrowser(pngDataUrl: string): Promise<ShareOutcome> {
  const bytes = Uint8Array.from(atob(base64Of(pngDataUrl)), (character) => character.charCodeAt(0));
  const file = new File([bytes], FILE_NAME, { type: MIME_TYPE });
  if (!navigator.canShare?.({ files: [file] })) {
    download(file);
    return 'downloaded';
  }
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    const cancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!cancelled) throw error;
  }
  return 'offered';
}

/** Rejects if the image cannot be written or handed over. */
export const shareImage = Platform.select({ web: shareInBrowser, default: shareOnPhone });
