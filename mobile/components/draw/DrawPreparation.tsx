import { planFormat, type TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDrawTournament } from '../../hooks/competition/useCompetitionMutations';
import { describeFormatPlan } from '../../utils/formatPlanText';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Crest } from '../ui/Crest';
import { Footer } from '../ui/Footer';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { PitchCard } from '../ui/PitchCard';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function DrawPreparation({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { teams, pendingRegistrationCount } = tournament;
  const drawTournament = useDrawTournament(tournament.id);
  const planResult = planFormat(tournament, teams.length);

  return (
    <>
      <ScrollBody>
        {planResult.isValid ? (
          <PitchCard className="gap-2 p-4">
            <Text variant="label" color="pitch-text">
              {t('draw.plan')}
            </Text>
            <Text variant="section" color="on-dark">
              {describeFormatPlan(planResult.plan)}
            </Text>
            <Text variant="compact" color="pitch-text">
              {t('draw.planHint')}
            </Text>
          </PitchCard>
        ) : (
          <Notice tone="warning" message={t(`errors.${planResult.errorCode}`)} />
        )}
        {pendingRegistrationCount > 0 && (
          <Notice tone="warning" message={t('draw.pendingTeams', { count: pendingRegistrationCount })} />
        )}
        <Section title={t('draw.teams')} detail={teams.length}>
          <ListCard>
            {teams.map((team) => (
              <ListRow key={team.id} title={team.name} leading={<Crest team={team} size={32} />} />
            ))}
          </ListCard>
        </Section>
      </ScrollBody>
      <Footer note={planResult.isValid ? undefined : t('draw.invalidHint')}>
        <Button
          icon="shuffle"
          label={t('draw.make')}
          isDisabled={!planResult.isValid}
          isLoading={drawTournament.isPending}
          onPress={drawTournament.mutate}
        />
      </Footer>
    </>
  );
}
