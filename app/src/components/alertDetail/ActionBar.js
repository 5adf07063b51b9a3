import { StyleSheet } from 'react-native';
import { isOffered } from '../../../../rules/alerts';
import { triageWithUndo } from '../../hooks/data/alerts';
import { useIsWide } from '../../hooks/ui/useIsWide';
import { useKeys } from '../../hooks/ui/useKeys';
import { Column } from '../common/Layout';
import { LesserActions, MainActions } from './PinnedActions';

/** An alert's pinned buttons, in one row where there is room, and the keys that a row has too. */
export function ActionBar({ alert, hasBug, showsLesser }) {
  const isWide = useIsWide();
  const triage = (action) => () => isOffered(action, alert) && triageWithUndo(alert, action);
  useKeys({ a: triage('acknowledge'), r: triage('resolve') });
  return (
    <Column gap={10} style={isWide && styles.across}>
      {(showsLesser || isWide) && (
        <Column style={isWide && styles.lesser}>
          <LesserActions alert={alert} hasBug={hasBug} />
        </Column>
      )}
      <Column style={isWide && styles.main}>
        <MainActions alert={alert} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row', alignItems: 'center' },
  lesser: { flexShrink: 1 },
  main: { width: 280, marginLeft: 'auto' },
});
