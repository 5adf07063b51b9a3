import { useState } from 'react';
import { arrangeTags } from '../../../../rules/tagShares';
import { useTagSummary } from '../../hooks/data/alertDetails';
import { useAlertsOf } from '../../hooks/ui/useAlertsOf';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { TagShare } from './TagShare';

const SHOWN_AT_FIRST = 4;

/** Which values dominate the recent events. With one event there is nothing to compare. */
export function TagShares({ alert }) {
  const [showsAll, setShowsAll] = useState(false);
  const { byCustomer, byRelease } = useAlertsOf();
  const summary = useTagSummary(alert.id).data;
  if (!summary || summary.sampled < 2) return null;
  const { sampled, customer } = summary;
  const { shares, same } = arrangeTags(summary);
  if (shares.length + same.length === 0) return null;
  const shown = showsAll ? shares : shares.slice(0, SHOWN_AT_FIRST);
  const openerOf = (tag) => (tag === customer ? byCustomer : tag.key === 'release' && byRelease);
  return (
    <Card title={`In common, last ${sampled} events`}>
      {shown.length > 0 && (
        <Column gap={14} role="list">
          {shown.map((tag) => (
            <TagShare key={tag.key} tag={tag} sampled={sampled} onOpen={openerOf(tag)} />
          ))}
        </Column>
      )}
      {same.length > 0 && (
        <Text variant="meta" color="secondary" selectable>
          {`The same in all: ${same.map(({ key, values }) => `${key} ${values[0].value}`).join(' · ')}`}
        </Text>
      )}
      {shown.length < shares.length && (
        <Button
          small
          kind="secondary"
          label={`Show ${shares.length - shown.length} more`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
