import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Column } from '../../components/common/Layout';
import { StackScreen } from '../../components/common/Screen';
import { Loaded } from '../../components/common/States';
import { Text } from '../../components/common/Text';
import { InsightCards } from '../../components/insights/InsightCards';
import { ReportHeading } from '../../components/insights/ReportHeading';
import { deleteReport, useReport } from '../../hooks/data/insights';
import { useAction } from '../../hooks/data/useAction';
import { useCan, useFollowWorkspace, useProfile, useWorkspace } from '../../hooks/data/workspaces';
import { useGoBack } from '../../hooks/ui/useGoBack';
import { SHARE_IMAGE_LABEL, shareImage } from '../../services/platform/shareImage';
import { confirm } from '../../services/ui/confirm';
import { SPACE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const DELETE_QUESTION = {
  title: 'Delete this report?',
  message: 'It goes for every member, and its figures cannot be brought back.',
  action: 'Delete',
  danger: true,
};

export function ReportScreen({ route }) {
  const { colors } = useTheme();
  const query = useReport(route.params.id);
  const report = query.data;
  useFollowWorkspace(report?.workspaceId);
  const workspace = useWorkspace();
  const isAuthor = useProfile()?.id === report?.authorId;
  const canDelete = useCan('manageWorkspace') || isAuthor;
  const goBack = useGoBack();
  const picture = useRef(null);
  const share = useAction(() =>
    shareImage(picture.current, `watchpost-report-${report.snapshot.days.at(-1)}`),
  );

  async function remove() {
    if (!(await confirm(DELETE_QUESTION))) return;
    goBack();
    await deleteReport(report);
  }

  return (
    <StackScreen
      title="Report"
      actions={
        report &&
        canDelete && <IconButton icon="trash-outline" label="Delete report" onPress={remove} />
      }
      footer={
        report && (
          <Button
            label={SHARE_IMAGE_LABEL}
            icon="image-outline"
            busy={share.busy}
            onPress={share.run}
          />
        )
      }
    >
      <Loaded query={query} what="This report">
        {({ snapshot }) => (
          // Android drops a view that only lays out, and then has nothing to capture.
          <View
            ref={picture}
            collapsable={false}
            style={[styles.picture, { backgroundColor: colors.page }]}
          >
            <Column gap={6}>
              <Text variant="label" color="secondary">
                {workspace?.name}
              </Text>
              <ReportHeading report={report} variant="detailTitle" />
            </Column>
            <InsightCards insights={snapshot} />
          </View>
        )}
      </Loaded>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // It takes the screen's padding for its own, so that the image has a margin.
  picture: { margin: -SPACE.gutter, padding: SPACE.gutter, gap: SPACE.cards },
});
