import { MathUtils } from 'three';
import type { Vec3 } from '../../domain/geometry/vector';
import { BODY, headTopM } from '../../domain/sight/viewer';
import { ellipsoid, limb, profileOf, segments, SKETCHY, wrap, type Fineness, type Piece } from './piece';

const { lerp } = MathUtils;

interface Stance {
  /** The crown above the floor, for someone of 170 cm. */
  crownY: number;
  /** The left leg, with heights above the floor. The head is over the origin. */
  hip: Vec3;
  knee: Vec3;
  ankle: Vec3;
}

export const STANCES = {
  standing: { crownY: 1.7, hip: [0.08, 0.9, -0.01], knee: [0.09, 0.48, 0.01], ankle: [0.1, 0.06, -0.02] },
  seated: {
    crownY: headTopM(170, 'seated'),
    hip: [0.085, 0.56, -0.03],
    knee: [0.11, 0.53, 0.33],
    ankle: [0.1, 0.06, 0.27],
  },
  astride: { crownY: 1.7, hip: [0.08, 0.92, 0], knee: [0.14, 0.5, 0.02], ankle: [0.2, 0.06, -0.03] },
  braced: { crownY: 1.66, hip: [0.085, 0.87, -0.13], knee: [0.24, 0.48, 0.02], ankle: [0.38, 0.06, -0.08] },
  ready: { crownY: 1.52, hip: [0.09, 0.79, -0.22], knee: [0.24, 0.46, 0.02], ankle: [0.3, 0.06, -0.1] },
  crouching: { crownY: 1.08, hip: [0.09, 0.34, -0.2], knee: [0.3, 0.42, 0.14], ankle: [0.22, 0.06, -0.1] },
} satisfies Record<string, Stance>;
export type StanceName = keyof typeof STANCES;

/** A left arm, with heights from the crown. The right arm is its mirror image. */
const ARMS = {
  down: { elbow: [0.182, -0.61, -0.02], wrist: [0.165, -0.82, 0.09] },
  folded: { elbow: [0.18, -0.61, 0.02], wrist: [0.05, -0.54, 0.2] },
  raised: { elbow: [0.185, -0.58, 0.09], wrist: [0.175, -0.41, 0.24] },
  toMouth: { elbow: [0.21, -0.54, 0.13], wrist: [0.05, -0.36, 0.205] },
  waving: { elbow: [0.35, -0.2, 0.04], wrist: [0.44, 0.02, 0.08] },
  flung: { elbow: [0.37, -0.5, 0.06], wrist: [0.56, -0.52, 0.2] },
  onHip: { elbow: [0.32, -0.57, -0.04], wrist: [0.18, -0.73, 0.04] },
  reaching: { elbow: [0.24, -0.58, 0.06], wrist: [0.17, -0.7, 0.27] },
  across: { elbow: [0.06, -0.54, 0.18], wrist: [-0.15, -0.46, 0.24] },
} satisfies Record<string, { elbow: Vec3; wrist: Vec3 }>;
type ArmName = keyof typeof ARMS;

/** A penlight's glowing tube, held upright. */
export const PENLIGHT: { centre: Vec3; lengthM: number } = { centre: [-0.172, -0.23, 0.28], lengthM: 0.15 };

const PROP = { material: 'prop' } as const;
const PROPS = {
  penlight: (fineness) => [
    limb(
      PROP,
      [
        [-0.172, -0.44, 0.28],
        [-0.172, -0.315, 0.28],
      ],
      [0.013, 0.015],
      fineness / 2,
    ),
  ],
  microphone: (fineness) => [
    limb(
      PROP,
      [
        [-0.01, -0.33, 0.25],
        [-0.015, -0.245, 0.15],
      ],
      [0.011, 0.016],
      fineness,
    ),
    ellipsoid(PROP, [-0.012, -0.235, 0.145], [0.023, 0.023, 0.023], fineness),
  ],
  glove: (fineness) => [ellipsoid(PROP, [0.15, -0.74, 0.34], [0.08, 0.11, 0.07], fineness)],
  bat: (fineness) => [
    limb(
      PROP,
      [
        [-0.16, -0.5, 0.27],
        [-0.46, 0.26, 0.05],
      ],
      [0.014, 0.016, 0.031, 0.032],
      fineness,
    ),
  ],
} satisfies Record<string, (fineness: Fineness) => Piece[]>;

interface Gesture {
  left: ArmName;
  right: ArmName;
  prop: keyof typeof PROPS | null;
}

const GESTURES = {
  resting: { left: 'down', right: 'down', prop: null },
  clapping: { left: 'folded', right: 'folded', prop: null },
  // Held below the crown, as concert manners ask, so it hides nothing that the sightlines leave out.
  penlight: { left: 'folded', right: 'raised', prop: 'penlight' },
  singing: { left: 'flung', right: 'toMouth', prop: 'microphone' },
  waving: { left: 'waving', right: 'toMouth', prop: 'microphone' },
  posing: { left: 'onHip', right: 'toMouth', prop: 'microphone' },
  cheering: { left: 'onHip', right: 'waving', prop: null },
  fielding: { left: 'reaching', right: 'reaching', prop: 'glove' },
  batting: { left: 'across', right: 'raised', prop: 'bat' },
} satisfies Record<string, Gesture>;
export type GestureName = keyof typeof GESTURES;

const ARM_RADIUS_M = 0.05;
const SHOULDER: Vec3 = [BODY.shoulderWidthM / 2 - ARM_RADIUS_M, -BODY.shoulderDropM - ARM_RADIUS_M, -0.015];

const mirrored = ([x, y, z]: Vec3, side: number): Vec3 => [x * side, y, z];
const along = (from: Vec3, to: Vec3, share: number): Vec3 => [
  lerp(from[0], to[0], share),
  lerp(from[1], to[1], share),
  lerp(from[2], to[2], share),
];

function armOf(name: ArmName, side: number, fineness: Fineness): Piece[] {
  const [shoulder, elbow, wrist] = [SHOULDER, ARMS[name].elbow, ARMS[name].wrist].map((joint) =>
    mirrored(joint, side),
  );
  const sleeve = { material: 'sleeve', print: 'folds', exposure: (at: number) => 1 - 0.1 * at } as const;
  const ball = (centre: Vec3, radiusM: number, exposure: number) =>
    ellipsoid(
      { material: 'sleeve', exposure: () => exposure },
      centre,
      [radiusM, radiusM, radiusM],
      fineness,
    );
  return [
    ...(fineness > SKETCHY ? [ball(shoulder, ARM_RADIUS_M, 1), ball(elbow, 0.041, 0.9)] : []),
    limb(sleeve, [shoulder, elbow], [ARM_RADIUS_M, 0.041], fineness),
    limb({ material: 'forearm' }, [elbow, wrist], [0.037, 0.035, 0.025], fineness),
    limb(
      { material: 'skin' },
      [along(elbow, wrist, 0.96), along(elbow, wrist, 1.44)],
      [0.023, 0.033, 0.034, 0.008],
      fineness,
    ),
  ];
}

export function armsOf(name: GestureName, fineness: Fineness): Piece[] {
  const { left, right, prop } = GESTURES[name];
  return [...armOf(left, 1, fineness), ...armOf(right, -1, fineness), ...(prop ? PROPS[prop](fineness) : [])];
}

/** Squares a circle off a little, as a chest is. */
const boxy = (value: number) => value * (1.18 - 0.18 * value * value);

function torsoOf(hip: Vec3, fineness: Fineness): Piece {
  const yAt = profileOf([-0.262, -BODY.shoulderDropM, -0.37, -0.5, lerp(-0.5, hip[1], 0.55), hip[1] - 0.03]);
  const halfWidthAt = profileOf([0.052, 0.158, 0.174, 0.157, 0.142, 0.17]);
  const halfDepthAt = profileOf([0.05, 0.07, 0.096, 0.108, 0.098, 0.112]);
  const finish = { material: 'top', print: 'shirt', exposure: (at: number) => 1.03 - 0.3 * at ** 2 } as const;
  return wrap(finish, [2 * segments(10, fineness, 3), 5 * segments(2, fineness, 1)], (turn, at) => {
    // The seam runs under the right arm, which leaves the chest and the back whole for a print.
    const angle = turn + Math.PI / 2;
    const spineZ = lerp(SHOULDER[2], hip[2], Math.max(0, (yAt(at) - SHOULDER[1]) / (hip[1] - SHOULDER[1])));
    return [
      halfWidthAt(at) * boxy(Math.sin(angle)),
      yAt(at),
      spineZ + halfDepthAt(at) * boxy(Math.cos(angle)),
    ];
  });
}

function skirtOf(hip: Vec3, fineness: Fineness): Piece {
  const around = 2 * segments(16, fineness, 4);
  return wrap({ material: 'skirt', print: 'folds' }, [around, segments(4, fineness)], (turn, at) => {
    const flare = 0.15 * at ** 0.7 + 0.014 * at * Math.sin((turn * around) / 4);
    return [
      (0.15 + flare) * Math.sin(turn),
      hip[1] + 0.14 - 0.42 * at,
      hip[2] + (0.105 + flare) * Math.cos(turn),
    ];
  });
}

/** Torso and legs, with heights from the crown. */
export function trunkOf(name: StanceName, skirted: boolean, fineness: Fineness): Piece[] {
  const stance = STANCES[name];
  const joints = [stance.hip, stance.knee, stance.ankle].map(([x, y, z]): Vec3 => [x, y - stance.crownY, z]);
  const legs = [1, -1].flatMap((side) => {
    const [hip, knee, ankle] = joints.map((joint) => mirrored(joint, side));
    const path = [hip, along(hip, knee, 0.7), knee, along(knee, ankle, 0.3), ankle];
    const radii = [0.088, 0.07, 0.06, 0.057, 0.042].map((radius) => radius * (skirted ? 0.82 : 1));
    return [
      limb({ material: 'legs', exposure: (at) => 0.9 - 0.15 * at }, path, radii, fineness),
      ellipsoid(
        { material: 'shoe' },
        [ankle[0], 0.042 - stance.crownY, ankle[2] + 0.045],
        [0.05, 0.046, 0.125],
        fineness,
      ),
    ];
  });
  return [torsoOf(joints[0], fineness), ...legs, ...(skirted ? [skirtOf(joints[0], fineness)] : [])];
}
