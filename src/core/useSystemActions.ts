import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import { useShowMessage } from './hooks';

export function useOpenLink(): (url: string) => void {
  const showMessage = useShowMessage();
  return (url) => void openBrowserAsync(url).catch(() => showMessage('Couldn’t open the page.'));
}

export function useShareText(): (message: string) => void {
  const showMessage = useShowMessage();
  return (message) =>
    void Share.share({ message }).catch(() => showMessage('Couldn’t open the share sheet.'));
}
