import { saveFile } from './saveFile';

export const SHARE_IMAGE_LABEL = 'Download as image';

export async function shareImage(view, name) {
  // It draws the page anew on a canvas, which is too much code for the first load.
  const { captureRef } = await import('react-native-view-shot');
  await saveFile(await captureRef(view, { result: 'data-uri' }), { name: `${name}.png` });
}
