import { describe, expect, test } from '@jest/globals';
import { renderHook } from '@testing-library/react-native';
import type { Answers } from '@/domain/sight/types';
import { i18n } from '@/i18n/i18n';
import { useReadoutWords } from './readout-words';
import { summaryOf } from './summary';

describe('the readouts', () => {
  const SEAT = { distanceM: 62.44, angleDeg: 12.3, blockedPct: 100, hiddenPct: 67, nobodyAhead: false };
  const wordsOf = (...seats: Partial<typeof SEAT>[]) =>
    renderHook(useReadoutWords).result.current(seats.map((seat) => ({ ...SEAT, ...seat })));

  test('of one seat lead with the typical blocking', () => {
    expect(wordsOf({})).toEqual({
      distance: { caption: 'Distance', figure: '62.4 m' },
      angle: { caption: 'Angle', figure: '12.3°', note: 'looking down' },
      blocked: { caption: 'Blocked', figure: '67%', aside: 'between heads', note: '100% straight ahead' },
    });
  });

  test('say when the seat looks up, or has no one in front', () => {
    expect(wordsOf({ angleDeg: -4.42, hiddenPct: 0, nobodyAhead: true })).toMatchObject({
      angle: { figure: '4.4°', note: 'looking up' },
      blocked: { figure: '0%', note: 'No one in front' },
    });
  });

  test('of a range mention no minus sign that rounding has removed', () => {
    expect(wordsOf({ angleDeg: -0.3 }, {}).angle).toMatchObject({ figure: '0–12°', note: 'looking down' });
  });

  test('of a range are spans, signed where only some seats look up', () => {
    expect(wordsOf({ angleDeg: -3, blockedPct: 0, nobodyAhead: true }, { distanceM: 71 })).toMatchObject({
      distance: { figure: '62–71 m' },
      angle: { figure: '-3 – 12°', note: '− is looking up' },
      blocked: { note: '0–100% straight ahead' },
    });
  });
});

describe('the summary', () => {
  const ANSWERS: Answers = {
    recommendedPower: 8,
    stabilised: false,
    bodyInView: 'chestUp',
    targetHiddenBy: null,
    approaches: [],
    obstacles: [],
    throughNet: false,
    screenFacesAway: false,
    offAxisDeg: 0,
    rowFromFront: 5,
    seatsToAisle: 2,
    floorHeightM: 0,
    supporters: null,
    restricted: false,
    covered: true,
  };

  test.each<[Partial<Answers>, string, string]>([
    [
      {},
      'You see the performers from the chest up; bring 8× binoculars.',
      '出演者の胸から上が見え、双眼鏡は8倍がおすすめです。',
    ],
    [
      { recommendedPower: 1, obstacles: [{ kind: 'wing', subject: 'stage', hiddenPct: 40 }] },
      'A stage wing hides 40% of the stage; no binoculars needed.',
      'ステージの袖でステージの40%が隠れ、双眼鏡のいらない近さです。',
    ],
    [
      {
        recommendedPower: 12,
        stabilised: true,
        obstacles: [{ kind: 'deckAbove', subject: 'screen', hiddenPct: 90 }],
      },
      'You see the performers from the chest up; bring stabilised 12× binoculars.',
      '出演者の胸から上が見え、双眼鏡は防振の12倍がおすすめです。',
    ],
    [
      {
        bodyInView: 'obstructed',
        targetHiddenBy: 'tower',
        obstacles: [{ kind: 'tower', subject: 'stage', hiddenPct: 9 }],
      },
      'A tower hides the middle of the stage; bring 8× binoculars.',
      'タワーでステージ中央が隠れ、双眼鏡は8倍がおすすめです。',
    ],
  ])('of %j is one sentence', (change, en, ja) => {
    const inLanguage = (language: string) =>
      summaryOf(i18n.getFixedT(language, 'answers'), 'concertEnd', { ...ANSWERS, ...change });
    expect([inLanguage('en'), inLanguage('ja')]).toEqual([en, ja]);
  });
});
