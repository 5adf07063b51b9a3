import { useState } from 'react';
import { newErasure } from '../../../../rules/deletion';
import { Button } from '../../components/common/Button';
import { ErrorText, FormField } from '../../components/common/Fields';
import { StackScreen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { ErasureProgress } from '../../components/deletion/ErasureProgress';
import { useStartErasure } from '../../hooks/data/deletion';
import { useRulesForm } from '../../hooks/ui/useRulesForm';

export function EraseCustomerScreen() {
  const [search, setSearch] = useState(null);
  const form = useRulesForm(newErasure, { identifier: '' });
  const start = useStartErasure(({ id }, { identifier }) => setSearch({ id, identifier }));
  const submit = form.handleSubmit((fields) => start.run(fields));
  return (
    <StackScreen title="Erase a customer">
      <Text color="secondary">
        Your own users appear in events, and from there in alerts and bugs. Find one, see what would
        change, and then erase them. Counts stay.
      </Text>
      <FormField
        form={form}
        name="identifier"
        label="E-mail address or id"
        hint="A short id or a user name is erased only where an event names it as the user or customer."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={submit}
      />
      <ErrorText error={start.error} />
      <Button
        label="Find customer"
        kind={search ? 'secondary' : 'primary'}
        icon="search"
        busy={start.busy}
        onPress={submit}
      />
      {search && <ErasureProgress key={search.id} {...search} />}
    </StackScreen>
  );
}
