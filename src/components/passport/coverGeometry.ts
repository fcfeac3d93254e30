/** The ID-3 format, 88 by 125 mm, at four units per millimetre. */
export const COVER_WIDTH = 352;
export const COVER_HEIGHT = 500;

/** Nearly square at the spine and rounded at the fore edge. */
export const OUTLINE_PATH =
  'M5 0H332a20 20 0 0 1 20 20V480a20 20 0 0 1-20 20H5a5 5 0 0 1-5-5V5a5 5 0 0 1 5-5Z';

const CROSS_CENTER = { x: 236, y: 286 };

// WSchG Art. 1: each arm is one sixth longer (28) than it is wide (24).
export const CROSS_PATH = `M${CROSS_CENTER.x - 12} ${CROSS_CENTER.y - 40}h24v28h28v24h-28v28h-24v-28h-28v-24h28Z`;

const CONTOUR_COUNT = 30;
const POINTS_PER_CONTOUR = 160;

/** A circle around the cross, distorted by waves whose phase shifts from one `level` to the next. */
function buildContourPath(level: number): string {
  const baseRadius = 60 + level * 8 + level ** 2 * 0.17;
  const amplitude = 4 + level * 1.7;
  const points = Array.from({ length: POINTS_PER_CONTOUR }, (_, index) => {
    const angle = (2 * Math.PI * index) / POINTS_PER_CONTOUR;
    const distortion =
      0.7 * Math.sin(3 * angle + level * 0.09) +
      0.4 * Math.sin(5 * angle + 2 - level * 0.13) +
      0.14 * Math.sin(11 * angle + level * 0.22);
    const radius = baseRadius + amplitude * distortion;
    const x = CROSS_CENTER.x + radius * Math.cos(angle);
    const y = CROSS_CENTER.y + radius * Math.sin(angle);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

/** One path with every `interval`-th contour line. */
export function buildContoursPath(interval: number): string {
  const length = Math.ceil(CONTOUR_COUNT / interval);
  return Array.from({ length }, (_, index) => buildContourPath(index * interval)).join('');
}
