import { Switch } from 'react-native-paper';
import { usePaperTheme } from '../../theme/paperTheme';
import { useTheme } from '../../theme/useTheme';
import { GroupRow } from './RowGroup';

export function SwitchRow({ value, onChange, ...row }) {
  const { colors } = useTheme();
  const toggle = (
    <Switch
      aria-label={row.label}
      value={value}
      onValueChange={onChange}
      color={colors.primary}
      theme={usePaperTheme()}
    />
  );
  return <GroupRow {...row} trailing={toggle} />;
}
