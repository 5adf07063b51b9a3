import { upperFirst } from 'es-toolkit/string/upperFirst';
import { ActivityIndicator } from 'react-native';
import { isErasureBusy, useConfirmErasure, useErasure } from '../../hooks/data/deletion';
import { confirm } from '../../services/ui/confirm';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { NotLoaded } from '../common/States';
import { Text } from '../common/Text';
import { ErasureFindings } from './ErasureFindings';

const MOST_LISTED = 5;

function listed(names) {
  const more = names.length - MOST_LISTED;
  return names.slice(0, MOST_LISTED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

export function ErasureProgress({ id, identifier }) {
  const query = useErasure(id);
  const erase = useConfirmErasure(id);
  const erasure = query.data;
  if (!erasure) return <NotLoaded query={query} what="This search" />;

  if (isErasureBusy(erasure)) {
    return (
      <Card>
        <Row gap={12} role="status">
          <ActivityIndicator aria-hidden />
          <Text>
            {erasure.state === 'counting'
              ? 'Reading every stored event…'
              : 'Erasing. You can leave this screen.'}
          </Text>
        </Row>
      </Card>
    );
  }
  const { workspaceName, kinds, otherNames, sharedNames } = erasure;
  if (erasure.state === 'erased') {
    return (
      <>
        <Notice tone="green" icon="checkmark-circle">
          “{identifier}” was erased from {workspaceName}. Counts are unchanged.
        </Notice>
        {kinds.length > 0 && (
          <ErasureFindings title={`What changed in ${workspaceName}`} kinds={kinds} />
        )}
      </>
    );
  }
  if (kinds.length === 0) {
    return (
      <Notice tone="grey">
        Nothing in {workspaceName} names “{identifier}” as a customer.
      </Notice>
    );
  }

  async function askThenErase() {
    const counts = kinds.map(({ label, count }) => `${label.toLowerCase()}: ${count}`).join(', ');
    const title = `Erase “${identifier}” from ${workspaceName}?`;
    const message = `${upperFirst(counts)}. This cannot be undone.`;
    if (await confirm({ title, message, action: 'Erase', danger: true })) erase.run();
  }
  const addresses = [identifier, ...otherNames].filter((name) => name.includes('@'));
  return (
    <>
      {otherNames.length > 0 && (
        <Notice tone={addresses.length > 1 ? 'amber' : 'grey'}>
          Events also know them as {listed(otherNames)}, which will go too.
          {addresses.length > 1 && ' If those are different people, search by address instead.'}
        </Notice>
      )}
      {sharedNames.length > 0 && (
        <Notice>
          Events give {listed(sharedNames)} to someone else too, so that stays in texts and in other
          events. To erase it, search for it.
        </Notice>
      )}
      <ErasureFindings title={`What changes in ${workspaceName}`} kinds={kinds} />
      <Button label="Erase this customer" kind="danger" busy={erase.busy} onPress={askThenErase} />
    </>
  );
}
