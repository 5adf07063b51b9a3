import { useAlertDeploys } from '../../hooks/data/deploys';
import { Notice } from '../common/Notice';

export function AfterDeploy({ alert }) {
  const { blame } = useAlertDeploys(alert);
  return blame ? <Notice icon="rocket-outline">{blame}</Notice> : null;
}
