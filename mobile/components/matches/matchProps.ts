import type { MatchDetail } from '@cinque/core';

import type { DisclosureProps } from '../../hooks/useDisclosure';

export interface MatchProps {
  match: MatchDetail;
}

export type MatchSheetProps = MatchProps & DisclosureProps;
