import { plural } from './text.js';

export const IMPACT = {
  shownCustomers: 10_000,
  // Of one alert. More are kept than shown, so that a wide outage is still found by a customer.
  keptCustomers: 100_000,
  places: 50,
  placeLength: 120,
  // Own functions and files that search knows of one alert.
  codeNames: 60,
};

const SHOWN_MOST = IMPACT.shownCustomers.toLocaleString('en');

export const customersFigure = (count) =>
  count > IMPACT.shownCustomers ? `${SHOWN_MOST}+` : count.toLocaleString('en');

export const customersText = (count) =>
  count > IMPACT.shownCustomers ? `${SHOWN_MOST}+ customers` : plural(count, 'customer');

/** How many places an alert has beside its culprit: "3", "49+", or undefined for none. */
function otherPlacesFigure({ places = [] }) {
  if (places.length < 2) return undefined;
  return `${places.length - 1}${places.length >= IMPACT.places ? '+' : ''}`;
}

/** "POST /v1/charges · 86 customers", or as much of it as is known. */
export function impactText(alert) {
  const others = otherPlacesFigure(alert);
  const where = others ? `${alert.culprit} and ${others} more` : alert.culprit;
  return [where, alert.userCount > 0 && customersText(alert.userCount)].filter(Boolean).join(' · ');
}

/** Whether the whole of a text is an e-mail address. */
export const isWholeAddress = (text = '') => /^[^\s@]+@[^\s@]+\.\p{L}{2,}$/u.test(text.trim());
