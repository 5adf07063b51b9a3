/** The tab that lists a screen's record, which Back leads to when a link opened that screen. */
export const LIST_TABS = {
  AlertDetail: 'Alerts',
  AlertEvent: 'Alerts',
  ItemDetail: 'Work',
  ReleaseDetail: 'Releases',
  Report: 'Insights',
};
