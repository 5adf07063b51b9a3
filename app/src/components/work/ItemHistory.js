import { useState } from 'react';
import { useItemHistory } from '../../hooks/data/items';
import { useAllReleases } from '../../hooks/data/releases';
import { useMemberName, useProjects, useSignature } from '../../hooks/data/workspaces';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SectionNotLoaded } from '../common/SectionNotLoaded';
import { Timeline } from '../common/Timeline';
import { describeChange } from './describeChange';

const SHOWN_AT_FIRST = 4;

export function ItemHistory({ item }) {
  const history = useItemHistory(item.id);
  const [showsAll, setShowsAll] = useState(false);
  const releases = useAllReleases();
  const projects = useProjects().data;
  const names = {
    nameOf: useMemberName(),
    signatureOf: useSignature(),
    versionOf: (id) => releases.find((release) => release.id === id)?.version ?? 'a release',
    projectNameOf: (id) =>
      projects?.find((project) => project.id === id)?.name ?? 'another project',
  };
  if (history.data?.length === 0) return null;
  const entries = history.data?.slice(0, showsAll ? undefined : SHOWN_AT_FIRST);
  const hasMore = history.hasMore || entries?.length < history.data?.length;
  return (
    <Card title="History">
      {entries ? (
        <Timeline entries={entries.map((entry) => describeChange(entry, names))} />
      ) : (
        <SectionNotLoaded query={history} />
      )}
      {hasMore && (
        <Button
          kind="plain"
          small
          label="Show earlier changes"
          onPress={showsAll ? history.loadMore : () => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
