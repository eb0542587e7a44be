import type { ReactNode } from 'react';

import { BlockingTournamentCard } from '../../../components/accountDeletion/BlockingTournamentCard';
import { DeletionEffects } from '../../../components/accountDeletion/DeletionEffects';
import { DeletionFooter } from '../../../components/accountDeletion/DeletionFooter';
import { DeletionHeader } from '../../../components/accountDeletion/DeletionHeader';
import { SuccessionList } from '../../../components/accountDeletion/SuccessionList';
import { ExportRow } from '../../../components/settings/ExportRow';
import { ListCard } from '../../../components/ui/Card';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { ScrollBody } from '../../../components/ui/ScrollBody';
import { Section } from '../../../components/ui/Section';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useDeletionPreview } from '../../../hooks/account/useAccountData';
import { useTranslation } from '../../../hooks/useTranslation';

export default function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const previewQuery = useDeletionPreview();
  const refetchPreview = previewQuery.refetch;

  return (
    <Screen title={t('accountDeletion.title')}>
      <QueryState query={previewQuery} skeleton={<Skeleton cardHeights={[142, 70]} rowCount={4} />}>
        {(preview) => (
          <>
            <ScrollBody onRefresh={refetchPreview}>
              <DeletionHeader />
              {preview.blockingTournaments.length > 0 && (
                <Section title={t('accountDeletion.blockedTitle')}>
                  {preview.blockingTournaments.map((tournament) => (
                    <BlockingTournamentCard key={tournament.id} {...tournament} onChange={refetchPreview} />
                  ))}
                </Section>
              )}
              <ListCard>
                <ExportRow />
              </ListCard>
              <SuccessionList preview={preview} />
              <DeletionEffects preview={preview} />
            </ScrollBody>
            <DeletionFooter
              blockingTournamentCount={preview.blockingTournaments.length}
              onRefusal={refetchPreview}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
