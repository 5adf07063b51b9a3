import { useAlerts } from '../../hooks/data/alerts';
import { useAlertFilters } from '../../hooks/ui/useAlertFilters';

/** Keeps the Alerts tab's list current from any screen, so that it is there once the signal goes. */
export function AlertsOnHand() {
  useAlerts(useAlertFilters().filters);
  return null;
}
