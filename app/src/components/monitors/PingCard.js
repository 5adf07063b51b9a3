import { usePingUrl, useRotatePingUrl } from '../../hooks/data/monitors';
import { LoopbackNotice } from '../accounts/LoopbackNotice';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CopyBlock } from '../common/CopyBlock';
import { Labelled } from '../common/Fields';
import { Text } from '../common/Text';

const curl = (url) => `curl -fsS -m 10 --retry 5 -X POST "${url}"`;

function NewUrl({ pingUrl }) {
  return (
    <>
      <Text color="secondary">
        Copy the URL now. It is stored hashed, so it is shown only this once.
      </Text>
      <Labelled label="URL" hint="POST to it after a run. Add /start before one, or /fail.">
        <CopyBlock what="Heartbeat URL" text={pingUrl} />
      </Labelled>
      <Labelled label="In a shell or crontab" hint="Any exit code but 0 raises the alert.">
        <CopyBlock what="Command" text={`your-job; ${curl(`${pingUrl}/$?`)}`} />
      </Labelled>
      <LoopbackNotice what="this URL" />
    </>
  );
}

/** How a job reports to its heartbeat. */
export function PingCard({ monitor, canManage }) {
  const pingUrl = usePingUrl(monitor);
  const rotate = useRotatePingUrl(monitor);
  return (
    <Card title="How the job reports">
      {pingUrl ? (
        <NewUrl pingUrl={pingUrl} />
      ) : (
        <Text color="secondary">
          {monitor.fromCheckIn
            ? 'Through a Sentry SDK, whose check-ins also set the schedule.'
            : 'With a POST to its own URL, which was shown once, or through a Sentry SDK.'}
        </Text>
      )}
      <Labelled label="Slug for Sentry check-ins">
        <CopyBlock what="Slug" text={monitor.slug} />
      </Labelled>
      {canManage && (
        <Button
          kind="secondary"
          icon="refresh"
          label="Make a new URL"
          busy={rotate.busy}
          onPress={rotate.run}
        />
      )}
    </Card>
  );
}
