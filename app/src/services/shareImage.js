import { Platform } from 'react-native';
import { saveFile } from './saveFile';

const IS_WEB = Platform.OS === 'web';

export const SHARE_IMAGE_LABEL = IS_WEB ? 'Download as image' : 'Share as image';

/** Pictures a view, all of it and not only what is on screen, and hands the file to the user. */
export async function shareImage(view, name) {
  // On the web it draws the page anew on a canvas, which is too much code for the first load.
  const { captureRef } = await import('react-native-view-shot');
  const capture = await captureRef(view, {
    fileName: name,
    result: IS_WEB ? 'data-uri' : 'tmpfile',
  });
  // On an iPhone the capture is a bare path.
  const uri = capture.startsWith('/') ? `file://${capture}` : capture;
  await saveFile(uri, { name: `${name}.png`, mimeType: 'image/png' });
}
