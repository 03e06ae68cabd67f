import { useEffect, useMemo, useState } from 'react';
import { HEAT_BANDS, heatPatchesOf } from '@/domain/sight/heat';
import type { HeatMetric, HeatPatch } from '@/domain/sight/types';
import type { Viewer } from '@/domain/sight/viewer';
import type { House } from '@/domain/venue/house';

/** Samples of viridis. Its lightness only falls, so it reads the same with any colour vision. */
const RAMPS: Record<number, string[]> = {
  5: ['#fde725', '#5ec962', '#21918c', '#3b528b', '#440154'],
  7: ['#fde725', '#90d743', '#35b779', '#21918c', '#31688e', '#443983', '#440154'],
};

/** Colouring gives way to touches this often. */
const SLICE_MS = 12;

/** The best seats are the brightest, except that shade is dark and sunlight yellow. */
export function heatColoursOf(metric: HeatMetric) {
  const ramp = RAMPS[HEAT_BANDS[metric].length];
  return metric === 'sun' ? [...ramp].reverse() : ramp;
}

export interface Heat {
  patches: HeatPatch[];
  /** By band. */
  colours: string[];
}

/** The whole house coloured by a metric; null while that is being worked out. */
export function useHeat(house: House, metric: HeatMetric | null, viewer: Viewer, at: Date): Heat | null {
  const job = useMemo(() => metric && { house, metric, viewer, at }, [house, metric, viewer, at]);
  const [done, setDone] = useState<{ job: typeof job; heat: Heat } | null>(null);

  useEffect(() => {
    if (!job) return;
    const batches = heatPatchesOf(job.house, job.metric, job.viewer, job.at);
    const heat: Heat = { patches: [], colours: heatColoursOf(job.metric) };
    let timer = setTimeout(function work() {
      for (const until = performance.now() + SLICE_MS; performance.now() < until;) {
        const batch = batches.next();
        if (batch.done) return setDone({ job, heat });
        heat.patches.push(...batch.value);
      }
      timer = setTimeout(work);
    });
    return () => clearTimeout(timer);
  }, [job]);

  return done && done.job === job ? done.heat : null;
}
