import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IMPACT } from '../../../../rules/impact';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

const SHOWN_AT_FIRST = 3;

/** The endpoints or functions in which an alert has happened, in the order that they appeared. */
export function Places({ alert: { places = [] } }) {
  const [showsAll, setShowsAll] = useState(false);
  if (places.length === 0) return null;
  const isFolded = !showsAll && places.length > SHOWN_AT_FIRST + 1;
  const isCapped = places.length >= IMPACT.places;
  return (
    <Column gap={2} testID="alert-places">
      {places.length > 1 && (
        <Text variant="label" color="secondary">
          {`In ${places.length}${isCapped ? ' or more' : ''} places`}
        </Text>
      )}
      {(isFolded ? places.slice(0, SHOWN_AT_FIRST) : places).map((place) => (
        <Text key={place} variant="code" selectable>
          {place}
        </Text>
      ))}
      {isFolded && (
        <Button
          small
          kind="plain"
          label={`Show ${places.length - SHOWN_AT_FIRST} more`}
          onPress={() => setShowsAll(true)}
          style={styles.more}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  more: { alignSelf: 'flex-start', marginLeft: -12, marginBottom: -10 },
});
