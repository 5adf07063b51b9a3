import { useNavigation } from '@react-navigation/native';
import { isOpenItem, isPastDue } from '../../../../rules/items';
import {
  CANCELLED_LOOK,
  ITEM_STATUS_LOOKS,
  ITEM_TYPE_LOOKS,
  PRIORITY_LOOKS,
} from '../../config/workLooks';
import { useIsSolo, useMemberName, useProject } from '../../hooks/data/workspaces';
import { formatDay } from '../../utils/format';
import { localDay } from '../../utils/localDay';
import { ListCard } from '../common/Card';
import { Meta } from '../common/Facts';
import { Row } from '../common/Layout';
import { NotSentTag, Tag } from '../common/Tag';
import { Text } from '../common/Text';

const isOverdue = (item) => isOpenItem(item) && isPastDue(item, localDay());

export function ItemTags({ item }) {
  return (
    <>
      <Tag {...PRIORITY_LOOKS[item.priority]} />
      <Tag {...(item.cancelled ? CANCELLED_LOOK : ITEM_STATUS_LOOKS[item.status])} />
      {isOverdue(item) && <Tag label="Overdue" icon="alarm" tone="rose" />}
      <NotSentTag record={item} />
    </>
  );
}

/** A card that opens its item. `inRelease`, its type says more than its project. */
export function ItemRow({ item, inRelease = false, isOpen, onOpen }) {
  const navigation = useNavigation();
  const open = onOpen ?? ((id) => navigation.navigate('ItemDetail', { id }));
  const project = useProject(item.projectId);
  const nameOf = useMemberName();
  const type = ITEM_TYPE_LOOKS[item.type];
  const showsAssignee = !useIsSolo() && Boolean(item.assigneeId);
  return (
    <ListCard
      tone={isOpenItem(item) ? PRIORITY_LOOKS[item.priority].tone : 'grey'}
      testID="item-row"
      selected={isOpen}
      aria-current={isOpen}
      onPress={() => open(item.id)}
    >
      <Text variant="rowTitle" numberOfLines={2}>
        {item.title}
      </Text>
      <Row wrap>
        <ItemTags item={item} />
        {inRelease ? (
          <Meta icon={`${type.icon}-outline`}>{type.label}</Meta>
        ) : (
          <Meta icon="cube-outline">{project?.name}</Meta>
        )}
        {showsAssignee && <Meta icon="person-outline">{nameOf(item.assigneeId)}</Meta>}
        {item.dueDate && <Meta icon="calendar-outline">{formatDay(item.dueDate)}</Meta>}
        {item.labels.length > 0 && <Meta icon="pricetag-outline">{item.labels.join(', ')}</Meta>}
      </Row>
    </ListCard>
  );
}
