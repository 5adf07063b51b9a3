import { useState } from 'react';
import { connectionGuides } from '../../../../rules/snippets';
import { useFreshKey } from '../../hooks/data/connect';
import { LoopbackNotice } from '../accounts/LoopbackNotice';
import { Card } from '../common/Card';
import { ChipGroup } from '../common/Chips';
import { CopyBlock } from '../common/CopyBlock';
import { Labelled } from '../common/Fields';
import { Text } from '../common/Text';

export function GuideCard({ projectId, publicUrl }) {
  const guides = connectionGuides(publicUrl, useFreshKey(projectId)?.ingestKey);
  const [chosen, choose] = useState(guides[0].name);
  const { about, steps } = guides.find(({ name }) => name === chosen);
  return (
    <Card title="Send from">
      <ChipGroup
        label="Source"
        options={guides.map(({ name }) => ({ value: name, label: name }))}
        value={chosen}
        onChange={choose}
      />
      <Text color="secondary">{about}</Text>
      {steps.map(({ label, text }) => (
        <Labelled key={chosen + label} label={label}>
          <CopyBlock what={label} text={text} />
        </Labelled>
      ))}
      <LoopbackNotice what="this address" />
    </Card>
  );
}
