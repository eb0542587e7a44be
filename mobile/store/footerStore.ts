import { create } from 'zustand';

// Covers the tab bar, and a one-button footer that mounts while a toast is visible.
const MIN_FOOTER_HEIGHT = 72;
const TOAST_GAP = 8;

interface FooterState {
  /** The mounted footers of screens and sheets. Heights exclude the bottom inset. */
  footers: { id: string; height: number }[];
}

export const useFooterStore = create<FooterState>(() => ({ footers: [] }));

/** Returns the distance above the bottom inset at which a toast covers no footer. */
export function selectToastMargin({ footers }: FooterState): number {
  return Math.ceil(Math.max(MIN_FOOTER_HEIGHT, ...footers.map((footer) => footer.height))) + TOAST_GAP;
}

export function setFooterHeight(id: string, height: number): void {
  useFooterStore.setState(({ footers }) => ({
    footers: [...footers.filter((footer) => footer.id !== id), { id, height }],
  }));
}

export function removeFooter(id: string): void {
  useFooterStore.setState(({ footers }) => ({ footers: footers.filter((footer) => footer.id !== id) }));
}
