import { rectangle } from '@/domain/geometry/polygon';
import { prismOf, type Prism } from '@/domain/geometry/prism';
import { forwardOf, move, rightOf, type Vec2 } from '@/domain/geometry/vector';
import { times } from 'remeda';

/** Something that stands at one point of the plan. */
interface Post {
  at: Vec2;
  facingDeg: number;
  widthM: number;
  depthM: number;
  bottomY: number;
  topY: number;
}

export const boxOf = ({ at, facingDeg, widthM, depthM, bottomY, topY }: Post) =>
  prismOf(rectangle(at, facingDeg, widthM, depthM), bottomY, topY);

const octagonOf = ({ at, facingDeg, widthM }: Post) =>
  times(8, (corner) => move(at, forwardOf(facingDeg + 22.5 - 45 * corner), widthM / 2));

export const POST_SHAPES = {
  box: (post: Post) => [boxOf(post)],
  round: (post: Post) => [prismOf(octagonOf(post), post.bottomY, post.topY)],
  /** A triangle standing on its point. */
  vee: ({ at, facingDeg, widthM, depthM, bottomY, topY }: Post) =>
    [-1, 1].map((hand): Prism => {
      const half = rectangle(
        move(at, rightOf(facingDeg), (hand * widthM) / 4),
        facingDeg,
        widthM / 2,
        depthM,
      );
      const isInner = (corner: number) => (corner === 1 || corner === 2) === (hand === -1);
      return half.map(([x, z], corner) => [x, z, isInner(corner) ? bottomY : topY - 0.1, topY]);
    }),
  /** A cone. */
  peak: (post: Post) =>
    octagonOf(post).map((corner, index, corners): Prism => {
      const foot = prismOf([corner, corners[(index + 1) % 8]], post.bottomY, post.bottomY + 0.1);
      return [...foot, [...post.at, post.bottomY, post.topY]];
    }),
};
