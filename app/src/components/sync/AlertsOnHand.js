import { useAlerts } from '../../hooks/alerts';
import { useAlertFilters } from '../../hooks/useAlertFilters';

/** Keeps the Alerts tab's list current from any screen, so that it is there once the signal goes. */
export function AlertsOnHand() {
  useAlerts(useAlertFilters().filters);
  return null;
}
