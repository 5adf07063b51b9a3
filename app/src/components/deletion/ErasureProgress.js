import { ActivityIndicator } from 'react-native';
import { plural } from '../../../../rules/text';
import { isErasureBusy, useConfirmErasure, useErasure } from '../../hooks/data/deletion';
import { confirm } from '../../services/ui/confirm';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { NotLoaded } from '../common/States';
import { Text } from '../common/Text';

const otherRecords = ({ records }) => plural(records, 'other record');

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
  if (erasure.state === 'erased') {
    return (
      <Notice tone="green" icon="checkmark-circle">
        {identifier} was erased from {plural(erasure.events, 'event')}
        {erasure.records > 0 && ` and ${otherRecords(erasure)}`}. Counts are unchanged.
      </Notice>
    );
  }
  if (erasure.events + erasure.records === 0)
    return <Notice tone="grey">Nothing in this workspace holds {identifier}.</Notice>;

  async function askThenErase() {
    const message =
      'It is replaced with “[erased]” everywhere in this workspace. This cannot be undone.';
    if (await confirm({ title: `Erase ${identifier}?`, message, action: 'Erase', danger: true }))
      erase.run();
  }
  return (
    <Card title="Found in">
      <Text variant="kpi">{plural(erasure.events, 'event')}</Text>
      {erasure.records > 0 && (
        <Text color="secondary">
          Also in {otherRecords(erasure)}, such as alerts, items and comments.
        </Text>
      )}
      <Button label="Erase this customer" kind="danger" busy={erase.busy} onPress={askThenErase} />
    </Card>
  );
}
