import { nameOfZone } from '../../utils/timeZones';
import { Notice } from '../common/Notice';

export const UnknownZone = ({ zone }) => (
  <Notice icon="globe-outline">
    This device does not know the time zone {nameOfZone(zone)}, so it cannot list or edit the
    shifts. Paging is not affected. Update its system, or use another device.
  </Notice>
);
