import { View } from 'react-native';
import { knownValues } from '../../../../rules/insights';
import { mean } from '../../../../rules/numbers';
import { formatMeasure } from '../../utils/format';
import { Column, Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';

const decimalsFor = (size) => (size < 1 ? 2 : Number(size < 10));

/** Green for better and rose for worse, whichever way that is. */
function trendLook(trend, better) {
  if (trend !== 'new' && Math.abs(trend) < 0.005) {
    return { label: 'No change', spoken: 'No change', icon: 'remove', tone: 'grey' };
  }
  const way = trend === 'new' || trend > 0 ? 'up' : 'down';
  const size = Math.abs(trend);
  const label = trend === 'new' ? 'new' : formatMeasure(size, '%', decimalsFor(size));
  const isBetter = way === better;
  return {
    label,
    spoken: `${way}, ${label}, ${isBetter ? 'better' : 'worse'} than the period before`,
    icon: `arrow-${way}`,
    tone: isBetter ? 'green' : 'rose',
  };
}

function Trend({ trend, better }) {
  const { spoken, ...look } = trendLook(trend, better);
  return (
    <View accessible role="img" aria-label={spoken}>
      <Tag {...look} />
    </View>
  );
}

/** A period's figure with its trend, over what it was in the period before. */
export function Figure({ name, figure: { points, value, previous, trend }, look, labelled }) {
  const { label, better, format, perDay } = look;
  const caption = [
    labelled && label,
    previous !== null && `Was ${format(previous)}`,
    perDay && value > 0 && formatMeasure(mean(knownValues(points)), 'a day', 1),
  ];
  return (
    <Column grow testID={`figure-${name}`}>
      <Row wrap>
        <Text variant="kpi">{value === null ? '–' : format(value)}</Text>
        {trend !== null && <Trend trend={trend} better={better} />}
      </Row>
      {caption.some(Boolean) && (
        <Text variant="meta" color="secondary">
          {caption.filter(Boolean).join(' · ')}
        </Text>
      )}
    </Column>
  );
}
