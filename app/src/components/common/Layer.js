import { LayerContext, useLayer } from '../../services/ui/layers';
import { ButtonAreaContext } from './ButtonArea';
import { QuestionHost, ToastHost } from './Overlays';
import { PatientModal } from './PatientModal';
import { LastTapGuard } from './TapGuard';

/** A modal that waits until nothing else is open, and then carries the toasts and questions. */
export function Layer({ children, ...modal }) {
  const layer = useLayer();
  if (!layer) return null;
  return (
    <PatientModal statusBarTranslucent navigationBarTranslucent {...modal}>
      <ButtonAreaContext value={null}>
        <LayerContext value={layer}>{children}</LayerContext>
        <ToastHost layer={layer} />
        <QuestionHost layer={layer} />
      </ButtonAreaContext>
      <LastTapGuard />
    </PatientModal>
  );
}
