import { useRef, useState } from 'react';

/** Ignores taps while the task runs, even one that arrives before the next render can disable the button. */
export function useSingleRun(task: () => Promise<void>): [run: () => void, busy: boolean] {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function mark(isRunning: boolean) {
    running.current = isRunning;
    setBusy(isRunning);
  }

  function run() {
    if (running.current) return;
    mark(true);
    void task().finally(() => mark(false));
  }

  return [run, busy];
}
