import { useState } from 'react';
import { UPTIME_DAYS } from '../../../../rules/monitors';
import { MONITOR_STATUS_LOOKS } from '../../config/monitorLooks';
import { formatMoment } from '../../utils/format';
import { formatRunTime, formatUptime } from '../../utils/monitorWords';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { UptimeStrip } from './UptimeStrip';

const FIRST_RESULTS = 5;

const Caption = (props) => <Text variant="meta" color="secondary" {...props} />;

function Result({ ok, detail, at, durationMs }) {
  const { icon, tone } = MONITOR_STATUS_LOOKS[ok ? 'up' : 'down'];
  return (
    <Row gap={12}>
      <Icon name={icon} tone={tone} />
      <Column grow>
        <Text variant="strong">{detail}</Text>
        <Caption>{formatMoment(at)}</Caption>
      </Column>
      {durationMs !== null && <Caption>{formatRunTime(durationMs)}</Caption>}
    </Row>
  );
}

/** How a monitor has done: its uptime, and its latest results. Nothing before the first. */
export function MonitorRecord({ uptime, results }) {
  const [showsAll, setShowsAll] = useState(false);
  if (results.length === 0) return null;
  const shown = showsAll ? results : results.slice(0, FIRST_RESULTS);
  return (
    <>
      {uptime.overall !== null && (
        <Card title={`Uptime, ${UPTIME_DAYS} days`}>
          <Text variant="kpi">{formatUptime(uptime.overall)}</Text>
          <Column gap={6}>
            <UptimeStrip uptime={uptime} period={`${UPTIME_DAYS} days`} height={40} />
            <Row spread>
              <Caption>{UPTIME_DAYS} days ago</Caption>
              <Caption>Now</Caption>
            </Row>
          </Column>
        </Card>
      )}
      <Card title="Latest results">
        {shown.map((result) => (
          <Result key={result.id} {...result} />
        ))}
        {results.length > FIRST_RESULTS && (
          <Button
            kind="plain"
            small
            label={showsAll ? 'Show fewer' : `Show all ${results.length}`}
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </Card>
    </>
  );
}
