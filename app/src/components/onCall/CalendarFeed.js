import { useState } from 'react';
import { useCalendarFeed } from '../../hooks/data/onCall';
import { confirm } from '../../services/ui/confirm';
import { LoopbackNotice } from '../accounts/LoopbackNotice';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CopyBlock } from '../common/CopyBlock';
import { Text } from '../common/Text';

const REVOKE = {
  title: 'Revoke your calendar link?',
  message: 'Calendars that use it stop getting your shifts.',
  action: 'Revoke',
  danger: true,
};

export function CalendarFeed({ exists }) {
  const [url, setUrl] = useState(null);
  const { renew, revoke } = useCalendarFeed(setUrl);
  const words = url
    ? 'Subscribe to this link in your calendar app. It is shown only now, and anyone who has it can see your shifts.'
    : exists
      ? 'You have a private link to your shifts. To get a new one, revoke it first.'
      : 'A private link keeps your shifts up to date in your calendar app.';
  return (
    <Card title="Your calendar">
      <Text variant="small" color="secondary">
        {words}
      </Text>
      {url && <CopyBlock what="calendar link" text={url} />}
      {url && <LoopbackNotice what="this link" />}
      {url || exists ? (
        <Button
          small
          kind="secondary"
          label="Revoke link"
          busy={revoke.busy}
          onPress={async () => (await confirm(REVOKE)) && revoke.run()}
        />
      ) : (
        <Button small kind="secondary" label="Get a link" busy={renew.busy} onPress={renew.run} />
      )}
    </Card>
  );
}
