import { captureRef } from 'react-native-view-shot';
import { saveFile } from './saveFile';

export const SHARE_IMAGE_LABEL = 'Share as image';

/** Pictures a view, all of it and not only what is on screen, and opens the share sheet. */
export async function shareImage(view, name) {
  const capture = await captureRef(view, { fileName: name });
  // On an iPhone the capture is a bare path.
  const uri = capture.startsWith('/') ? `file://${capture}` : capture;
  await saveFile(uri, { name: `${name}.png`, mimeType: 'image/png' });
}
