import { find } from 'linkifyjs';

const OPENABLE_SCHEME = /^(https?|mailto):/i;

/** Finds the web and email addresses in `text`. Any other scheme stays plain text. */
export function findLinks(text: string): { value: string; href: string; start: number; end: number }[] {
  return (
    find(text, { defaultProtocol: 'https' })
      .filter(({ href }) => OPENABLE_SCHEME.test(href))
      // Keyboards capitalize the first letter, and Android matches a scheme case-sensitively.
      .map((link) => ({
        ...link,
        href: link.href.replace(OPENABLE_SCHEME, (scheme) => scheme.toLowerCase()),
      }))
  );
}
