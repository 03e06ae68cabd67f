import { getStringAsync } from 'expo-clipboard';

/** Empty where the clipboard holds no text, or the user declines to paste: iOS reports both alike. */
export const readClipboard = (): Promise<string> => getStringAsync().catch(() => '');
