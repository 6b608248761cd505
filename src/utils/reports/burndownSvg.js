import { calculateTicks, createLinearScale } from '../../components/charts/scales.js';
import { formatShortDate } from '../dateFormat.js';
import { renderHtml } from './html.js';

const WIDTH = 340;
const HEIGHT = 124;
const PLOT = { left: 32, right: WIDTH - 6, top: 8, bottom: HEIGHT - 18 };

/** Draws the result of calculateBurndown for the PDF. Its colors are in reportStyles.js. */
export function renderBurndownSvg({ days, currentIndex, maxPoints, remainingPoints }) {
  const ticks = calculateTicks(maxPoints);
  const getX = createLinearScale(days.length - 1, [PLOT.left, PLOT.right]);
  const getY = createLinearScale(ticks.at(-1), [PLOT.bottom, PLOT.top]);
  const formatVertices = (values) =>
    values.map((value, index) => `${getX(index)},${getY(value)}`).join(' ');
  const remainingVertices = formatVertices(
    days.slice(0, currentIndex + 1).map((day) => day.remainingPoints),
  );
  const currentX = getX(currentIndex);

  return renderHtml`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="Points remaining by day">
    ${ticks.map(
      (tick) =>
        renderHtml`<path class="grid" d="M${PLOT.left} ${getY(tick)}H${PLOT.right}" />
          <text x="${PLOT.left - 6}" y="${getY(tick) + 3}" text-anchor="end">${tick}</text>`,
    )}
    <text x="${PLOT.left}" y="${HEIGHT - 3}">${formatShortDate(days[0].date)}</text>
    <text x="${PLOT.right}" y="${HEIGHT - 3}" text-anchor="end">
      ${formatShortDate(days.at(-1).date)}
    </text>
    <polygon points="${remainingVertices} ${currentX},${PLOT.bottom} ${PLOT.left},${PLOT.bottom}" />
    <polyline class="ideal" points="${formatVertices(days.map((day) => day.idealPoints))}" />
    <polyline class="remaining" points="${remainingVertices}" />
    <circle cx="${currentX}" cy="${getY(remainingPoints)}" r="3.5" />
  </svg>`;
}
