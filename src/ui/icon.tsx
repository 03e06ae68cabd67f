import Svg, { Path } from 'react-native-svg';
import type { Tone } from '@/domain/palette';
import { useTheme } from './theme';

const circle = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

/** Strokes on a 24-point grid. */
const PATHS = {
  arrowDown: 'M12 4v16M6 14l6 6 6-6',
  arrowUp: 'M12 20V4M6 10l6-6 6 6',
  back: 'M20 12H4M11 5l-7 7 7 7',
  binoculars: `${circle(6.5, 15.5, 4)}${circle(17.5, 15.5, 4)}M2.8 14 6 5h3.5l1 10.5M21.2 14 18 5h-3.5l-1 10.5M10 10h4`,
  bookmark: 'M6 3.5h12v17l-6-4.5-6 4.5z',
  check: 'M4.5 12.5l5 5 10-11',
  chevronDown: 'M6 9l6 6 6-6',
  chevronLeft: 'M15 6l-6 6 6 6',
  chevronRight: 'M9 6l6 6-6 6',
  chevronUp: 'M6 15l6-6 6 6',
  close: 'M5.5 5.5l13 13M18.5 5.5l-13 13',
  compare: 'M3.5 4.5h17v15h-17zM12 4.5v15M3.5 9.5h17',
  crowd: `${circle(9, 8, 3.5)}M2.5 20a6.5 6 0 0 1 13 0M15.5 4.7a3.5 3.5 0 0 1 0 6.6M18 14.7a6.5 6 0 0 1 3.5 5.3`,
  details: 'M9 6h11.5M9 12h11.5M9 18h11.5M3.5 6h2M3.5 12h2M3.5 18h2',
  edit: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  eye: `M2 12c2.5-4.5 6-6.5 10-6.5s7.5 2 10 6.5c-2.5 4.5-6 6.5-10 6.5S4.5 16.5 2 12z${circle(12, 12, 3)}`,
  frame: 'M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5',
  info: `${circle(12, 12, 9)}M12 11v5.5M12 7.5v.5`,
  layers: 'M12 4l9 5-9 5-9-5zM3 14.5l9 5 9-5',
  map: 'M3 6.5l6-2.5 6 2.5L21 4v13.5L15 20l-6-2.5L3 20zM9 4v13.5M15 6.5V20',
  minus: 'M5 12h14',
  paste: 'M8.5 5H5v16h14V5h-3.5M8.5 3h7v4h-7zM8.5 12h7M8.5 16h4.5',
  pin: `M12 21.5c-4.5-4.5-7-8-7-11.5a7 7 0 0 1 14 0c0 3.5-2.5 7-7 11.5z${circle(12, 10, 2.5)}`,
  plus: 'M5 12h14M12 5v14',
  recentre: `${circle(12, 12, 7)}M12 2v6M12 16v6M2 12h6M16 12h6`,
  search: `${circle(10.5, 10.5, 6.5)}M15.5 15.5l5 5`,
  settings: `M3.5 7h9M17.5 7h3M3.5 17h3M11.5 17h9${circle(15, 7, 2.5)}${circle(9, 17, 2.5)}`,
  share: 'M12 15V3M8 7l4-4 4 4M8 10.5H5V21h14V10.5h-3',
  stage: 'M3.5 3.5h17v5h-17zM10.5 8.5v6M13.5 8.5v6M8 14.5h8v6H8z',
  sun: `${circle(12, 12, 4)}M12 2.5V5M12 19v2.5M2.5 12H5M19 12h2.5M5.3 5.3 7 7M17 17l1.7 1.7M5.3 18.7 7 17M17 7l1.7-1.7`,
  trash: 'M4 6.5h16M9 6.5v-3h6v3M6 6.5l1 14h10l1-14M10 10.5v6M14 10.5v6',
  undo: 'M8.5 4.5 4 9l4.5 4.5M4 9h10.5a5.5 5.5 0 0 1 0 11H9',
  venue: 'M12 21 2.5 11.5a10.5 10.5 0 0 1 19 0zM7.5 16.5 12 12l4.5 4.5',
  warning: 'M12 3.5 21.5 20h-19zM12 10v4.5M12 17v.5',
};

export type IconName = keyof typeof PATHS;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, tone = 'cobalt', size = 24 }: Props) {
  const { colours } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      <Path
        d={PATHS[name]}
        fill="none"
        stroke={colours[tone]}
        strokeWidth={(1.5 * 24) / size}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
