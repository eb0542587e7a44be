import type { ReactNode } from 'react';

import { DocumentReview } from '../../../../../components/documents/DocumentReview';
import { TournamentScreenFrame } from '../../../../../components/tournaments/TournamentScreenFrame';
import { useTranslation } from '../../../../../hooks/useTranslation';

export default function DocumentReviewScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TournamentScreenFrame isForOrganizers title={t('documents.reviewTitle')}>
      {(tournament) => <DocumentReview tournament={tournament} />}
    </TournamentScreenFrame>
  );
}
