import { joinParts, type FromPage, type ToPage } from '@/scene/messages';
import { useEffect, useEffectEvent, useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { answerAsWorkingPage } from './page-answers';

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
