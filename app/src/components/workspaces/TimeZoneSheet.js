import { useState } from 'react';
import { isTimeZone } from '../../../../rules/zones';
import { useTimeZones } from '../../hooks/data/workspaces';
import { deviceTimeZone } from '../../utils/format';
import { nameOfZone, zonesMatching } from '../../utils/timeZones';
import { SearchField } from '../common/SearchField';
import { OptionRows, Sheet } from '../common/Sheet';
import { Loaded } from '../common/States';
import { Text } from '../common/Text';

const MAX_SHOWN = 20;

function matching(zones, search) {
  const typed = search.trim().replace(/\s+/g, '_');
  const found = zonesMatching(zones, search);
  // The list leaves out aliases, such as US/Pacific.
  return found.length === 0 && isTimeZone(typed) ? [typed] : found.slice(0, MAX_SHOWN);
}

export function TimeZoneSheet({ value, onChoose, onClose }) {
  const [search, setSearch] = useState('');
  const ownZone = deviceTimeZone();
  const optionOf = (zone) => ({
    value: zone,
    label: nameOfZone(zone),
    detail: zone === ownZone && 'This device',
  });
  return (
    <Sheet title="Time zone" onClose={onClose}>
      <SearchField label="Search by city or region" value={search} onChange={setSearch} />
      <Loaded query={useTimeZones()}>
        {(zones) => {
          const shown = matching([...new Set([value, ownZone, ...zones])], search);
          return shown.length > 0 ? (
            <OptionRows options={shown.map(optionOf)} {...{ value, onChoose, onClose }} />
          ) : (
            <Text color="secondary">No zone has that name. Try the nearest large city.</Text>
          );
        }}
      </Loaded>
    </Sheet>
  );
}
