import { Notice } from './Notice';
import { Skeleton } from './States';

/** Stands in for one part of a screen whose other parts may well have loaded. */
export function SectionNotLoaded({ query: { error, refetch } }) {
  if (!error) return <Skeleton rows={1} height={56} />;
  return (
    <Notice
      tone="grey"
      icon="cloud-offline-outline"
      action={{ label: 'Try again', onPress: refetch }}
    >
      This part is not loaded. {error.message}
    </Notice>
  );
}
