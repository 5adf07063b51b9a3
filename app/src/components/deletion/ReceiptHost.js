import { useReceipt } from '../../services/ui/receipt';
import { formatDay, formatMoment } from '../../utils/format';
import { Button } from '../common/Button';
import { FactRow } from '../common/Facts';
import { Layer } from '../common/Layer';
import { WelcomeScreen } from '../common/WelcomeScreen';

const close = () => useReceipt.setState({ receipt: null });

/** Covers the sign-in screen after "Delete my data". */
export function ReceiptHost() {
  const receipt = useReceipt((state) => state.receipt);
  if (!receipt) return null;
  return (
    <Layer onRequestClose={close} aria-label="Receipt">
      <WelcomeScreen
        title="Your data is deleted"
        subtitle="Your name, address and devices are gone, and this device has been wiped."
      >
        <FactRow
          icon="time-outline"
          label="Requested"
          value={formatMoment(receipt.deletionRequestedAt)}
        />
        <FactRow
          icon="calendar-outline"
          label="The empty account is gone by"
          value={formatDay(receipt.goneBy)}
        />
        <Button label="Done" onPress={close} />
      </WelcomeScreen>
    </Layer>
  );
}
