import { useRef, useState } from 'react';
import { ArchivedNotice } from '../../components/common/ArchivedNotice';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Layout';
import { StackScreen } from '../../components/common/Screen';
import { NotLoaded } from '../../components/common/States';
import { Tag } from '../../components/common/Tag';
import { Text } from '../../components/common/Text';
import { CommentComposer } from '../../components/work/CommentComposer';
import { ItemFacts } from '../../components/work/ItemFacts';
import { ItemHistory } from '../../components/work/ItemHistory';
import { ItemMenu } from '../../components/work/ItemMenu';
import { ItemTags } from '../../components/work/ItemRow';
import { ResolveOffer } from '../../components/work/LinkedAlert';
import { StatusActions } from '../../components/work/StatusActions';
import { Thread } from '../../components/work/Thread';
import { ITEM_TYPE_LOOKS } from '../../config/workLooks';
import { useItem } from '../../hooks/data/items';
import { useFollowWorkspace, useProject } from '../../hooks/data/workspaces';
import { titleVariant } from '../../theme/titles';

const TextCard = ({ title, text }) =>
  text ? (
    <Card title={title}>
      <Text selectable>{text}</Text>
    </Card>
  ) : null;

function ItemDetail({ item }) {
  const scroller = useRef(null);
  const [editing, setEditing] = useState(null);
  const readOnly = useProject(item.projectId)?.archived ?? false;
  // A moment later, when the new comment has been laid out.
  const showNewest = () => setTimeout(() => scroller.current?.scrollToEnd());
  const composer = (
    <CommentComposer
      item={item}
      editing={editing}
      onEdited={() => setEditing(null)}
      onAdded={showNewest}
    />
  );
  return (
    <StackScreen
      title={ITEM_TYPE_LOOKS[item.type].label}
      actions={!readOnly && <ItemMenu item={item} />}
      footer={!readOnly && composer}
      scrollRef={scroller}
    >
      {readOnly && <ArchivedNotice />}
      <Card>
        <Text variant={titleVariant(item.title)} selectable>
          {item.title}
        </Text>
        <Row wrap>
          <ItemTags item={item} />
          {item.aiDrafted && <Tag label="Drafted with AI" icon="sparkles" />}
        </Row>
        {!readOnly && <StatusActions item={item} />}
        {!readOnly && <ResolveOffer item={item} />}
      </Card>
      <TextCard title="Description" text={item.description} />
      <TextCard title="Steps to reproduce" text={item.stepsToReproduce} />
      <ItemFacts item={item} />
      <ItemHistory item={item} />
      <Thread item={item} readOnly={readOnly} onEdit={setEditing} />
    </StackScreen>
  );
}

export function ItemDetailScreen({ route }) {
  const query = useItem(route.params.id);
  useFollowWorkspace(query.data?.workspaceId);
  // The key keeps a half-written comment from following a link to another item.
  if (query.data) return <ItemDetail key={query.data.id} item={query.data} />;
  return (
    <StackScreen title="Item">
      <NotLoaded query={query} what="This item" />
    </StackScreen>
  );
}
