import { joinParts, type FromPage, type ToPage } from '@/scene/messages';
import { useEffect, useEffectEvent, useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** A PNG of one pixel. */
export const CAPTURED_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

function answerAsWorkingPage(message: ToPage): FromPage | null {
  if (message.type === 'show') return { type: 'drawn', id: message.id };
  if (message.type !== 'picture' && message.type !== 'card') return null;
  return { type: 'captured', id: message.id, dataUrl: `data:image/png;base64,${CAPTURED_BASE64}` };
}

const listeners = new Set<(message: FromPage) => void>();

/** The far side of the WebView in screen tests. It draws nothing, and answers as a working page would. */
export const scenePage = {
  received: [] as ToPage[],
  answer: answerAsWorkingPage,
  send: (message: FromPage) => listeners.forEach((listener) => listener(message)),
  reset() {
    scenePage.received = [];
    scenePage.answer = answerAsWorkingPage;
  },
};

function receive(message: ToPage) {
  scenePage.received.push(message);
  const answer = scenePage.answer(message);
  if (answer) void Promise.resolve(answer).then(scenePage.send);
}

interface Props extends ViewProps {
  ref: Ref<{ postMessage(text: string): void }>;
  onMessage(event: { nativeEvent: { data: string } }): void;
}

export function WebView({ ref, ...props }: Props) {
  const tellApp = useEffectEvent((message: FromPage) =>
    props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }),
  );
  useImperativeHandle(ref, () => ({ postMessage: joinParts(receive) }), []);
  useEffect(() => {
    const listener = (message: FromPage) => tellApp(message);
    listeners.add(listener);
    listener({ type: 'ready' });
    return () => void listeners.delete(listener);
  }, []);
  return <View testID="web-view" {...props} />;
}
