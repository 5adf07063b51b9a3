import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { Column } from './Layout';

/** Two stacks of cards, one under the other unless they `fit` side by side. */
export function TwoColumns({ fit, first, second, firstShare = '50%' }) {
  return (
    <Column gap={SPACE.cards} style={fit && styles.across}>
      <Column gap={SPACE.cards} style={fit && { width: firstShare }}>
        {first}
      </Column>
      <Column gap={SPACE.cards} grow={fit}>
        {second}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ across: { flexDirection: 'row', alignItems: 'flex-start' } });
