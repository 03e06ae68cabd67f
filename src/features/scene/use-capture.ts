import { useEffect, useState } from 'react';
import type { CaptureRequest } from './scene-client';
import { useScene } from './use-scene';

/** Renders the request, which must keep its identity. It never gives the picture of an earlier request. */
export function useCapture(request: CaptureRequest) {
  const { capture } = useScene();
  const [last, setLast] = useState<{ request: CaptureRequest; dataUrl: string | null } | null>(null);
  const outcome = last?.request === request ? last : null;

  useEffect(() => {
    if (outcome) return;
    let wanted = true;
    void capture(request)
      .catch(() => null)
      .then((dataUrl) => wanted && setLast({ request, dataUrl }));
    return () => {
      wanted = false;
    };
  }, [capture, request, outcome]);

  return { dataUrl: outcome?.dataUrl ?? null, failed: outcome?.dataUrl === null, retry: () => setLast(null) };
}
