import { StyleSheet } from 'react-native';
import { useConnection } from '../../services/connection';
import { Row } from '../common/Layout';
import { Tag } from '../common/Tag';

export function ConnectionBanner() {
  const online = useConnection((connection) => connection.online);
  return online ? null : (
    <Row role="status" style={styles.row}>
      <Tag label="Offline" icon="cloud-offline" tone="amber" />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center', paddingTop: 8 } });
