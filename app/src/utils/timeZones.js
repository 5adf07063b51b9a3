import { foldCase } from '../../../rules/text';

// JavaScript engines list these zones under names that their cities have since changed.
const NAMES_TODAY = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Coral_Harbour': 'America/Atikokan',
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
  'Pacific/Enderbury': 'Pacific/Kanton',
  'Pacific/Ponape': 'Pacific/Pohnpei',
  'Pacific/Truk': 'Pacific/Chuuk',
};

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
