import { CopyBlock } from '../common/CopyBlock';
import { Labelled } from '../common/Fields';
import { Text } from '../common/Text';

export function FreshKey({ dsn, ingestKey }) {
  return (
    <>
      <Text color="secondary">
        Copy the key now. It is stored hashed, so it is shown only this once.
      </Text>
      <Labelled label="DSN, for any Sentry SDK">
        <CopyBlock what="DSN" text={dsn} />
      </Labelled>
      <Labelled label="Ingest key">
        <CopyBlock what="Ingest key" text={ingestKey} />
      </Labelled>
    </>
  );
}
