import { joinParts, type FromPage } from '@/scene/messages';
import { answerAsWorkingPage } from './page-answers';

// Runs first in every frame of a journey. In the 3D page's, it stops that page and answers in its place.
if (window !== window.top) {
  window.stop();
  const post = (message: FromPage | null) =>
    message && window.parent.postMessage(JSON.stringify(message), '*');
  const receive = joinParts((message) => post(answerAsWorkingPage(message)));
  window.addEventListener('message', ({ data }) => receive(data));
  post({ type: 'ready' });
}
