import { MathUtils } from 'three';
import type { Vec3 } from '../../domain/geometry/vector';
import { BODY } from '../../domain/sight/viewer';
import {
  ellipsoid,
  limb,
  profileOf,
  segments,
  SKETCHY,
  wrap,
  type Fineness,
  type Finish,
  type Piece,
} from './piece';

export type Hairstyle = 'short' | 'mop' | 'bob' | 'long' | 'ponytail' | 'bun' | 'cap';

const { lerp, smoothstep } = MathUtils;

// Heights here count from the crown. Hair included, the head fills the ellipse that the sightlines test.
const HALF_WIDTH_M = BODY.headWidthM / 2;
const HALF_DEPTH_M = 0.102;
const DOME_M = 0.1;

/** How far below the crown the hair ends, at even steps from the brow round to the nape. */
const HEMS_M: Record<Hairstyle, number[]> = {
  short: [0.062, 0.066, 0.075, 0.125, 0.108, 0.15, 0.178, 0.188, 0.19],
  mop: [0.088, 0.098, 0.104, 0.145, 0.135, 0.17, 0.192, 0.202, 0.205],
  bob: [0.096, 0.098, 0.135, 0.222, 0.228, 0.228, 0.226, 0.225, 0.225],
  long: [0.09, 0.098, 0.14, 0.27, 0.28, 0.31, 0.39, 0.42, 0.43],
  ponytail: [0.09, 0.094, 0.11, 0.15, 0.112, 0.15, 0.175, 0.185, 0.188],
  bun: [0.055, 0.07, 0.1, 0.135, 0.11, 0.15, 0.172, 0.182, 0.185],
  cap: [0.07, 0.07, 0.08, 0.13, 0.11, 0.15, 0.18, 0.19, 0.192],
};

const hangs = (style: Hairstyle) => style === 'bob' || style === 'long';

const domeAt = (dropM: number) => Math.sqrt(1 - (1 - Math.min(1, dropM / DOME_M)) ** 2);

/** Crowds the rings toward the crown, where the surface bends most. */
const dropAt = (along: number, hemM: number) => hemM * (1 - Math.cos((along * Math.PI) / 2));

function skull(fineness: Fineness): Piece {
  const topM = 0.03;
  const halfWidthAt = profileOf([0.045, 0.069, 0.075, 0.075, 0.072, 0.064, 0.048, 0.008]);
  const frontAt = profileOf([0.055, 0.082, 0.089, 0.087, 0.088, 0.088, 0.083, 0.066]);
  const backAt = profileOf([-0.05, -0.075, -0.08, -0.078, -0.066, -0.045, -0.01, 0.05]);
  const finish: Finish = {
    material: 'skin',
    print: 'face',
    exposure: (along) => lerp(0.72, 1, smoothstep(along, 0.2, 0.5)),
  };
  return wrap(finish, [2 * segments(14, fineness, 3), segments(16, fineness, 4)], (turn, along) => {
    const nose = 0.015 * Math.exp(-((turn / 0.17) ** 2) - ((along - 0.63) / 0.09) ** 2);
    return [
      halfWidthAt(along) * Math.sin(turn),
      -lerp(topM, BODY.headHeightM, along),
      lerp(backAt(along), frontAt(along), (1 + Math.cos(turn)) / 2) + nose,
    ];
  });
}

const HAIR: Finish = { material: 'hair', print: 'strands', exposure: (along) => 1.1 - 0.4 * along ** 2 };

function hair(style: Hairstyle, fineness: Fineness): Piece {
  const hemAt = profileOf(HEMS_M[style]);

  const around = 2 * segments(20, fineness, 4);
  return wrap(HAIR, [around, segments(12, fineness, 4)], (turn, along) => {
    const locks = 0.005 * fineness * Math.cos((turn * around) / 2) + 0.004 * Math.sin(turn * 5);
    const dropM = dropAt(along, hemAt(Math.min(1, Math.abs(turn) / Math.PI)) + locks * along ** 4);
    const tuck = smoothstep(dropM, DOME_M, hangs(style) ? 0.27 : 0.23);
    const girth = domeAt(dropM) * (1 - tuck * (hangs(style) ? 0.2 : 0.36)) * (style === 'cap' ? 0.95 : 1);
    const overBackM = 0.045 * smoothstep(dropM, 0.2, 0.36) * Math.max(0, -Math.cos(turn));
    return [
      HALF_WIDTH_M * girth * Math.sin(turn),
      -dropM - (style === 'cap' ? 0.004 : 0),
      HALF_DEPTH_M * girth * Math.cos(turn) - overBackM,
    ];
  });
}

function cap(fineness: Fineness): Piece[] {
  const crown = wrap(
    { material: 'hat', print: 'folds' },
    [2 * segments(12, fineness, 4), segments(8, fineness, 3)],
    (turn, along) => {
      const dropM = dropAt(along, 0.098 - 0.016 * Math.cos(turn));
      return [HALF_WIDTH_M * domeAt(dropM) * Math.sin(turn), -dropM, 0.104 * domeAt(dropM) * Math.cos(turn)];
    },
  );
  return [crown, ellipsoid({ material: 'hat' }, [0, -0.08, 0.1], [0.076, 0.008, 0.075], fineness)];
}

const PONYTAIL: Vec3[] = [
  [0, -0.075, -0.085],
  [0, -0.08, -0.13],
  [0.004, -0.17, -0.145],
  [0.012, -0.32, -0.13],
];

function dressingOf(style: Hairstyle, fineness: Fineness): Piece[] {
  if (style === 'cap') return cap(fineness);
  // Hanging hair is a shell with no inside, so this fills it behind the neck.
  if (hangs(style))
    return [
      ellipsoid(
        { ...HAIR, exposure: () => 0.6 },
        [0, -0.175, -0.03],
        [0.074, HEMS_M[style][3] - 0.15, 0.045],
        fineness,
      ),
    ];
  if (style === 'ponytail') return [limb(HAIR, PONYTAIL, [0.016, 0.026, 0.036, 0.026, 0.004], fineness)];
  return style === 'bun' ? [ellipsoid(HAIR, [0, -0.075, -0.115], [0.046, 0.044, 0.04], fineness)] : [];
}

export function headOf(style: Hairstyle, fineness: Fineness): Piece[] {
  const showsEars = !hangs(style) && fineness > SKETCHY;
  const ears = (showsEars ? [-1, 1] : []).map((side) =>
    ellipsoid(
      { material: 'skin', exposure: () => 0.88 },
      [side * 0.079, -0.135, -0.002],
      [0.009, 0.027, 0.016],
      fineness * 0.8,
    ),
  );
  const neck = limb(
    { material: 'skin', exposure: (along) => 0.6 + 0.32 * along },
    [
      [0, -0.17, -0.008],
      [0, -0.295, -0.016],
    ],
    [0.048, 0.045, 0.054],
    fineness,
  );
  return [skull(fineness), hair(style, fineness), neck, ...ears, ...dressingOf(style, fineness)];
}
