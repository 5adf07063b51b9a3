import { setStringAsync } from 'expo-clipboard';
import { showToast } from '../ui/toast';

export async function copyText(text, what) {
  await setStringAsync(text);
  showToast(`${what} copied`);
}
