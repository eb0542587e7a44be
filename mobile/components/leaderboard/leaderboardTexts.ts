import { i18n } from '../../locales/i18n';
import { formatReputation } from '../../utils/text';

/** The spoken form of `formatReputation`, whose glyph screen readers call "black star". */
export function describeReputation(reputation: number): string {
  return formatReputation(reputation).replace('★', i18n.t('players.reputation'));
}
