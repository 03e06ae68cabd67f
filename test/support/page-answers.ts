import type { FromPage, ToPage } from '@/scene/messages';

/** A PNG of one pixel. */
export const CAPTURED_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export function answerAsWorkingPage(message: ToPage): FromPage | null {
  if (message.type === 'show') return { type: 'drawn', id: message.id };
  if (message.type !== 'picture' && message.type !== 'card') return null;
  return { type: 'captured', id: message.id, dataUrl: `data:image/png;base64,${CAPTURED_BASE64}` };
}
