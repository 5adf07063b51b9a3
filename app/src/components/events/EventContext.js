import { useState } from 'react';
import { Linking } from 'react-native';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { GroupRow, RowGroup } from '../common/RowGroup';
import { Breadcrumbs } from './Breadcrumbs';
import { FoldedText } from './FoldedText';
import { Pairs, PairsCard, pairsOf } from './Pairs';
import { RelatedAlerts } from './RelatedAlerts';

const hostOf = (url) => url.split('/')[2];

/** Links back to the source. The host is shown, since whoever sent the event chose the label. */
export function SourceLinks({ links }) {
  if (links.length === 0) return null;
  return (
    <RowGroup>
      {links.map(({ label, url }, index) => (
        <GroupRow
          key={index}
          role="link"
          icon="link"
          label={label}
          detail={hostOf(url)}
          trailing={<Icon name="open-outline" size={18} />}
          onPress={() => Linking.openURL(url)}
        />
      ))}
    </RowGroup>
  );
}

function Request({ method, url, headers, query, data }) {
  const [showsHeaders, setShowsHeaders] = useState(false);
  const parts = pairsOf({ Query: query, Body: data });
  const headerPairs = pairsOf(headers);
  return (
    <Card title="Request">
      {Boolean(method || url) && (
        <FoldedText variant="code" text={[method, url].filter(Boolean).join(' ')} />
      )}
      {parts.length > 0 && <Pairs pairs={parts} />}
      {showsHeaders && <Pairs pairs={headerPairs} />}
      {!showsHeaders && headerPairs.length > 0 && (
        <Button small kind="secondary" label="Show headers" onPress={() => setShowsHeaders(true)} />
      )}
    </Card>
  );
}

/** A card for each thing that an event says of its circumstances. */
export function EventContext({ event }) {
  return (
    <>
      <Breadcrumbs breadcrumbs={event.breadcrumbs} />
      {event.request && <Request {...event.request} />}
      <PairsCard title="User" values={event.user} />
      <RelatedAlerts event={event} />
      <PairsCard title="Tags" values={event.tags} />
      <PairsCard title="More data" values={event.payload} />
    </>
  );
}
