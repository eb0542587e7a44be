import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentReview } from '../../../../../components/documents/DocumentReview';
import { TournamentScreenFrame } from '../../../../../components/tournaments/TournamentScreenFrame';

export default function DocumentReviewScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TournamentScreenFrame isForOrganizers title={t('documents.reviewTitle')}>
      {(tournament) => <DocumentReview tournament={tournament} />}
    </TournamentScreenFrame>
  );
}
