import { useState } from 'react';
import { buildGuides, buildSettings } from '../../../../rules/buildSnippets';
import { releaseLabel } from '../../../../rules/deploys';
import { plural } from '../../../../rules/text';
import { useCan } from '../../hooks/data/workspaces';
import { useNow } from '../../hooks/ui/useNow';
import { formatAgo } from '../../utils/format';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/Chips';
import { CopyBlock } from '../common/CopyBlock';
import { Labelled } from '../common/Fields';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { DeployTokens } from './DeployTokens';

/** A plugin's build succeeds though its upload fails, so this may be the only place that says so. */
function LastUpload({ upload: { release, maps, refused, problem, at } }) {
  const when = `Last upload ${formatAgo(at, useNow())}`;
  const stored = `${when}: ${plural(maps, 'map')}${release ? ` for ${releaseLabel(release)}` : ''}.`;
  if (!problem)
    return (
      <Notice tone="green" icon="checkmark-circle">
        {stored}
      </Notice>
    );
  return (
    <Notice icon="warning">{`${refused ? `${when} was refused.` : stored} ${problem}.`}</Notice>
  );
}

function Guide({ publicUrl, token }) {
  const [chosen, choose] = useState(buildGuides[0].name);
  const { label, text } = buildGuides.find(({ name }) => name === chosen);
  return (
    <>
      <Labelled label="Build settings">
        <CopyBlock what="Build settings" text={buildSettings(publicUrl, token)} />
      </Labelled>
      <ChipGroup
        label="Build tool"
        options={buildGuides.map(({ name }) => ({ value: name, label: name }))}
        value={chosen}
        onChange={choose}
      />
      <CopyBlock what={label} text={text} />
    </>
  );
}

export function BuildsCard({ projectId, publicUrl, lastUpload }) {
  const isOwner = useCan('manageProjects');
  const guide = (token) => <Guide publicUrl={publicUrl} token={token} />;
  return (
    <Card title="Source maps and deploys">
      {lastUpload && <LastUpload upload={lastUpload} />}
      <Text color="secondary">
        {lastUpload ? '' : 'Nothing has been uploaded yet. '}
        Sentry’s build tools make minified stacks readable here, and tell of deploys. They need a
        deploy token{isOwner ? '.' : ', which the owner makes.'}
      </Text>
      {isOwner ? <DeployTokens projectId={projectId}>{guide}</DeployTokens> : guide()}
    </Card>
  );
}
