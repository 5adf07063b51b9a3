import { foldCase } from '../../../rules/text';
import { NAMES_TODAY } from '../../../rules/zones';

export const nameOfZone = (zone) => (NAMES_TODAY[zone] ?? zone).replaceAll('_', ' ');

const plain = (text) =>
  foldCase(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s_.'’-]/g, '');

/** By either name, whatever the accents and separators. A zone listed under both comes once. */
export function zonesMatching(zones, search) {
  const typed = plain(search);
  const found = zones.filter((zone) => plain(`${zone}/${nameOfZone(zone)}`).includes(typed));
  const names = found.map(nameOfZone);
  return found.filter((_, index) => names.indexOf(names[index]) === index);
}
