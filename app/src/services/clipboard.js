import { setStringAsync } from 'expo-clipboard';
import { showToast } from './toast';

export async function copyText(text, what) {
  await setStringAsync(text);
  showToast(`${what} copied`);
}
