import { useProject, useSignature } from '../../hooks/data/workspaces';
import { formatDayRange, formatMoment } from '../../utils/format';
import { Meta } from '../common/Facts';
import { Row } from '../common/Layout';
import { NotSentTag } from '../common/Tag';
import { Text } from '../common/Text';

/** What a report covers and who made it. `variant` is the type of its first line. */
export function ReportHeading({ report, variant }) {
  const { projectId, periodDays, snapshot, authorId, authorName, createdAt } = report;
  const project = useProject(projectId);
  const author = useSignature()(authorId, authorName);
  const subject = projectId ? (project?.name ?? 'One project') : 'All projects';
  return (
    <>
      <Text variant={variant}>{`${subject}, ${periodDays} days`}</Text>
      <Meta icon="calendar-outline">{formatDayRange(snapshot.days)}</Meta>
      <Row wrap>
        <Meta icon="person-outline">{`${author} · ${formatMoment(createdAt)}`}</Meta>
        <NotSentTag record={report} />
      </Row>
    </>
  );
}
