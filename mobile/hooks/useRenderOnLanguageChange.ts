import { useTranslation } from './useTranslation';

/** For a memoized component that stays mounted under Settings: the formatters in `utils` read the language without a hook. */
export function useRenderOnLanguageChange(): void {
  useTranslation();
}
