import { setStringAsync } from 'expo-clipboard';

import { useAdapters } from './useAdapters';

/** Returns the function that copies `text` to the clipboard and then shows `confirmation` as a toast. */
export function useCopyText(): (text: string, confirmation: string) => void {
  const { toast } = useAdapters();

  async function copyText(text: string, confirmation: string): Promise<void> {
    await setStringAsync(text);
    toast.showToast({ text: confirmation });
  }

  return (text, confirmation) => void copyText(text, confirmation);
}
