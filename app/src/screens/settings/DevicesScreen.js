import { useState } from 'react';
import { HOUR } from '../../../../rules/time';
import { SharedLink } from '../../components/accounts/SharedLink';
import { Button } from '../../components/common/Button';
import { GroupRow, RowGroup } from '../../components/common/RowGroup';
import { StackScreen } from '../../components/common/Screen';
import { Sheet } from '../../components/common/Sheet';
import { Loaded } from '../../components/common/States';
import { Tag } from '../../components/common/Tag';
import { useDevices, useNewDeviceLink, useSignOutDevice } from '../../hooks/data/profile';
import { useNow } from '../../hooks/ui/useNow';
import { formatAgo, formatDay, formatTime } from '../../utils/format';

const iconOf = ({ deviceName }) =>
  / on (?!iOS|Android)/.test(deviceName) ? 'laptop-outline' : 'phone-portrait-outline';

// The server notes a session's use only once an hour.
const describeUse = ({ current, lastUsedAt }, now) =>
  current || now - new Date(lastUsedAt) < HOUR
    ? 'Used within the hour'
    : `Last used ${formatAgo(lastUsedAt, now)}`;

function DeviceRow({ device }) {
  const signOut = useSignOutDevice();
  return (
    <GroupRow
      icon={iconOf(device)}
      label={device.deviceName}
      detail={`${describeUse(device, useNow())}\nAdded ${formatDay(device.createdAt)}`}
      tag={device.current && <Tag label="This device" tone="blue" />}
      trailing={
        !device.current && (
          <Button
            label="Sign out"
            aria-label={`Sign out ${device.deviceName}`}
            kind="plain"
            small
            onPress={() => signOut.run(device)}
          />
        )
      }
    />
  );
}

export function DevicesScreen() {
  const newLink = useNewDeviceLink();
  const [link, setLink] = useState();
  return (
    <StackScreen
      title="Devices"
      footer={
        <Button
          label="Add a device"
          icon="qr-code-outline"
          busy={newLink.busy}
          onPress={() => newLink.run(undefined, { onSuccess: setLink })}
        />
      }
    >
      <Loaded query={useDevices()}>
        {(devices) => (
          <RowGroup title="Signed in" note="A device that goes unused for 90 days is signed out.">
            {[...devices]
              .sort((a, b) => b.current - a.current)
              .map((device) => (
                <DeviceRow key={device.id} device={device} />
              ))}
          </RowGroup>
        )}
      </Loaded>
      {link && (
        <Sheet title="Add a device" onClose={() => setLink(undefined)}>
          <SharedLink what="Sign-in link" url={link.url}>
            Scan this with the other device’s camera. It signs in as you, once, until{' '}
            {formatTime(link.expiresAt)}, so show it to nobody else.
          </SharedLink>
        </Sheet>
      )}
    </StackScreen>
  );
}
