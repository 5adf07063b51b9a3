import { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { releaseLabel } from '../../../../rules/deploys';
import { plural } from '../../../../rules/text';
import { formatTime } from '../../utils/format';
import { Text } from './Text';

const TOP = 4;
const NAMED = 3;

/** A dashed line from the top of a chart, under a small triangle. */
const Mark = ({ x, bottom, color }) => (
  <G testID="deploy-mark">
    <Line x1={x} x2={x} y1={TOP} y2={bottom} stroke={color} strokeDasharray="3 3" />
    <Path d={`M${x - 4} ${TOP}h8l-4 6z`} fill={color} />
  </G>
);

/** The chart's props that mark each point that has `deploys`. `dots` is whether a line has its own. */
export function markDeploys(points, { bars, dots, color }) {
  const isMarked = (index) => points[index].deploys?.length > 0;
  if (!points.some((_, index) => isMarked(index))) return {};
  if (bars) {
    const renderBar = ({ bar: { x, y, width, height, dataIndex }, fill, radius }) =>
      isMarked(dataIndex) ? (
        <G>
          <Rect x={x} y={y} width={width} height={height} rx={radius} fill={fill} />
          <Mark x={x + width / 2} bottom={y} color={color} />
        </G>
      ) : undefined;
    return { renderBar };
  }
  const renderDot = ({ x, y, dataIndex, config, color: fill }) => (
    <G>
      {isMarked(dataIndex) && <Mark x={x} bottom={y} color={color} />}
      {dots && <Circle cx={x} cy={y} r={config.radius} fill={fill} />}
    </G>
  );
  return { showDots: true, renderDot };
}

const placeOf = (environment) => (environment.startsWith('prod') ? '' : ` to ${environment}`);

/** Says what the marks of a chart are. Nothing if it has none. */
export function DeployLegend({ points, isHourly, style }) {
  const all = points.flatMap(({ label, deploys = [] }) =>
    [...deploys]
      .reverse()
      .map(
        ({ release, environment, at }) =>
          `${releaseLabel(release)}${placeOf(environment)} (${isHourly ? formatTime(at) : label})`,
      ),
  );
  if (all.length === 0) return null;
  const heading = all.length > NAMED ? `${plural(all.length, 'deploy')}, the latest` : 'Deployed';
  return (
    <Text variant="meta" color="secondary" style={style}>
      {`▾ ${heading} ${all.slice(-NAMED).join(', ')}`}
    </Text>
  );
}
