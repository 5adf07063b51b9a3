import { StyleSheet } from 'react-native';
import { quietHours } from '../../../../rules/push';
import { Button } from '../../components/common/Button';
import { FormField } from '../../components/common/Fields';
import { Column, Row } from '../../components/common/Layout';
import { StackScreen } from '../../components/common/Screen';
import { NotLoaded } from '../../components/common/States';
import { Text } from '../../components/common/Text';
import { usePushPreferences } from '../../hooks/data/push';
import { useChoice } from '../../hooks/ui/useChoice';
import { useGoBack } from '../../hooks/ui/useGoBack';
import { useLeaveGuard } from '../../hooks/ui/useLeaveGuard';
import { useRulesForm } from '../../hooks/ui/useRulesForm';
import { deviceTimeZone } from '../../utils/format';

const TITLE = 'Quiet hours';

function QuietHoursForm({ preferences: { quietStart, quietEnd, timeZone }, onSave }) {
  const isOn = Boolean(quietStart && quietEnd);
  const ownZone = deviceTimeZone();
  const hours = { quietStart, quietEnd, timeZone };
  // The server holds no times while they are off.
  const [lastHours, remember] = useChoice('quietHours', {
    quietStart: '22:00',
    quietEnd: '07:00',
    timeZone: ownZone,
  });
  const form = useRulesForm(quietHours, isOn ? hours : lastHours);
  const markSaved = useLeaveGuard(form.formState.isDirty);
  const goBack = useGoBack();
  async function save(changes) {
    await onSave(changes);
    markSaved();
    goBack();
  }
  function turnOff() {
    remember(hours);
    save({ quietStart: null, quietEnd: null });
  }
  const footer = (
    <Button label={isOn ? 'Save' : 'Turn on quiet hours'} onPress={form.handleSubmit(save)} />
  );
  const time = { form, keyboardType: 'numbers-and-punctuation', selectTextOnFocus: true };
  return (
    <StackScreen title={TITLE} footer={footer}>
      <Text color="secondary">
        Only critical alerts come through. When the hours end, one push names what is still open.
      </Text>
      <Row gap={12} style={styles.times}>
        <Column grow>
          <FormField {...time} name="quietStart" label="From" />
        </Column>
        <Column grow>
          <FormField {...time} name="quietEnd" label="Until" />
        </Column>
      </Row>
      <FormField
        form={form}
        name="timeZone"
        label="Time zone"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {form.watch('timeZone') !== ownZone && (
        <Button
          kind="secondary"
          label={`Use ${ownZone}`}
          onPress={() =>
            form.setValue('timeZone', ownZone, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      {isOn && <Button kind="plain" label="Turn off quiet hours" onPress={turnOff} />}
    </StackScreen>
  );
}

export function QuietHoursScreen() {
  const preferences = usePushPreferences();
  return preferences.data ? (
    <QuietHoursForm preferences={preferences.data} onSave={preferences.change} />
  ) : (
    <StackScreen title={TITLE}>
      <NotLoaded query={preferences} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-start' } });
