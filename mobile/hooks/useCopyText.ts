import { setStringAsync } from 'expo-clipboard';

import { useAdapters } from './useAdapters';

/** Returns the function that copies `text` to the clipboard and then shows `confirmation` as a toast. */
export function useCopyText(): (text: string, confirmation: string) => void {
  const { toast } = useAdapters();
  return (text, confirmation) =>
    void setStringAsync(text).then(() => toast.showToast({ text: confirmation }));
}
