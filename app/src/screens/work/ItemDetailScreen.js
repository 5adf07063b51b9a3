import { useRef } from 'react';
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
import { useCommentDrafts } from '../../hooks/ui/useCommentDrafts';
import { useLastKnown } from '../../hooks/ui/useLastKnown';
import { titleVariant } from '../../theme/titles';

const TextCard = ({ title, text }) =>
  text ? (
    <Card title={title}>
      <Text selectable>{text}</Text>
    </Card>
  ) : null;

const Details = ({ item, readOnly, onEditComment }) => (
  <>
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
    <Thread item={item} readOnly={readOnly} onEdit={onEditComment} />
  </>
);

export function ItemDetail({ id }) {
  const query = useItem(id);
  const item = query.data;
  useFollowWorkspace(item?.workspaceId);
  const scroller = useRef(null);
  const drafts = useCommentDrafts();
  const lastKnown = useLastKnown(item);
  const readOnly = useProject(item?.projectId)?.archived ?? false;
  const isChangeable = Boolean(item) && !readOnly;
  // A moment later, when the new comment has been laid out.
  const showNewest = () => setTimeout(() => scroller.current?.scrollToEnd());
  const composer = <CommentComposer item={lastKnown} drafts={drafts} onAdded={showNewest} />;
  return (
    <StackScreen
      title={item ? ITEM_TYPE_LOOKS[item.type].label : 'Item'}
      actions={isChangeable && <ItemMenu item={item} />}
      footer={(isChangeable || drafts.hasText) && composer}
      scrollRef={scroller}
    >
      {item ? (
        <Details item={item} readOnly={readOnly} onEditComment={drafts.edit} />
      ) : (
        <NotLoaded query={query} what="This item" />
      )}
    </StackScreen>
  );
}

// The key keeps a half-written comment from following a link to another item.
export const ItemDetailScreen = ({ route: { params } }) => (
  <ItemDetail key={params.id} id={params.id} />
);
