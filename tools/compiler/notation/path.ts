import { between, move, subtract, toRadians, type Vec2 } from '@/domain/geometry/vector';
import { sum, times } from 'remeda';
import { fault } from '../fault';
import { numberOf, wordsIn } from './series';

export function pointIn(text: string): Vec2 {
  const values = text.split(',');
  if (values.length !== 2) fault(`"${text}" is not a point such as 12,-3.5`);
  return [numberOf(values[0]), numberOf(values[1])];
}

export function turned([x, y]: Vec2, degrees: number): Vec2 {
  const angle = toRadians(degrees);
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

/** Where each part of a step ends, as a share of the step: `4` equal parts, or parts as `1:2:1`. */
function sharesIn(text: string): number[] {
  const weights = text.includes(':') ? text.split(':').map(numberOf) : times(numberOf(text), () => 1);
  return weights.map((_, index) => sum(weights.slice(0, index + 1)) / sum(weights));
}

function alongArc(from: Vec2, to: Vec2, bendDeg: number, share: number): Vec2 {
  const chordShare = Math.sin(toRadians(bendDeg * share) / 2) / Math.sin(toRadians(bendDeg) / 2);
  return move(from, turned(subtract(to, from), (bendDeg * (share - 1)) / 2), chordShare);
}

/** The points of a path, in the source's own axes. docs/venue-format.md gives the notation. */
export function pathIn(text: string): Vec2[] {
  const words = wordsIn(text);
  const pole: Vec2 = words[0] === 'about' ? pointIn(words.splice(0, 2)[1]) : [0, 0];
  const fromPolar = ([radius, degrees]: Vec2) => move(pole, turned([0, -1], degrees), radius);

  const points: Vec2[] = [];
  let lastPolar: Vec2 | null = null;
  let step = '1';
  for (const word of words) {
    if (word.startsWith('/')) {
      step = word.slice(1);
      continue;
    }
    const polar = word.includes('<') ? pointIn(word.replace('<', ',')) : null;
    const to = polar ? fromPolar(polar) : pointIn(word);
    const from = points.at(-1) ?? to;
    const [parts, bend] = step.split('~');
    for (const share of sharesIn(parts)) {
      if (bend) points.push(alongArc(from, to, numberOf(bend), share));
      else if (polar && lastPolar) points.push(fromPolar(between(lastPolar, polar, share)));
      else points.push(between(from, to, share));
    }
    lastPolar = polar;
    step = '1';
  }
  return points;
}
