import {
  type Fixture,
  findResultBlocker,
  hasSameTeams,
  toFixtureResult,
  type TournamentDetail,
} from '@cinque/core';
import { type ReactNode, useState } from 'react';

import { getClearedFixtureIds } from '../../hooks/competition/useClearingConsent';
import { type CompetitionView, useCompetitionView } from '../../hooks/competition/useCompetitionView';
import { useSchedule } from '../../hooks/competition/useSchedule';
import { useUnsentResults } from '../../hooks/competition/useUnsentResults';
import { useSession } from '../../hooks/session/useSession';
import { useTournament } from '../../hooks/tournaments/useTournaments';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import { isRefusal, type RequestError } from '../../services/requestError';
import { enqueueResult, type ResultPayload } from '../../services/resultChannel';
import { describeResult } from '../../utils/fixtureTexts';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ClearedResultList } from './ClearedResults';
import { ResultCard } from './ResultCard';

interface RefusedResult {
  payload: ResultPayload;
  refusal: RequestError;
}

/** Asks about a result that the server refused, on whichever screen is open when the outbox sends it. */
export function RefusedResultPrompt(): ReactNode {
  // Closing the sheet keeps the entry; it is offered again after a restart or another save.
  const [postponedKeys, setPostponedKeys] = useState<string[]>([]);
  const entry = [...useUnsentResults().values()].find(
    ({ payload, refusal }) => refusal && !postponedKeys.includes(payload.request.idempotencyKey),
  );
  if (!entry?.refusal) {
    return null;
  }
  const { idempotencyKey } = entry.payload.request;
  return (
    <RefusedResultSheet
      key={idempotencyKey}
      payload={entry.payload}
      refusal={entry.refusal}
      onClose={() => setPostponedKeys([...postponedKeys, idempotencyKey])}
    />
  );
}

function RefusedResultSheet({ onClose, ...refused }: RefusedResult & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { tournamentId, fixtureId } = refused.payload;
  const tournament = useTournament(tournamentId).data;
  const schedule = useSchedule(tournamentId);
  const fixtures = schedule.data?.fixtures ?? [];
  const fixture = fixtures.find(({ id }) => id === fixtureId);
  // A cached schedule may predate the write that caused the refusal.
  const isScheduleCurrent = schedule.isFetchedAfterMount && (schedule.isSuccess || isRefusal(schedule.error));

  return (
    <Sheet
      isOpen={isScheduleCurrent}
      title={t('results.refused.title')}
      subtitle={tournament?.name}
      onClose={onClose}
    >
      {tournament && fixture ? (
        <RefusalChoice {...refused} tournament={tournament} fixtures={fixtures} fixture={fixture} />
      ) : (
        <>
          <SheetBody>
            <Notice tone="warning" message={describeError(refused.refusal)} />
            <Text>
              {t('results.refused.entered', {
                result: describeResult(toFixtureResult(refused.payload.request.result)),
              })}
            </Text>
          </SheetBody>
          <RefusalFooter payload={refused.payload} />
        </>
      )}
    </Sheet>
  );
}

interface RefusalDetails extends RefusedResult {
  fixtures: Fixture[];
  fixture: Fixture;
}

function RefusalChoice({
  tournament,
  ...details
}: RefusalDetails & { tournament: TournamentDetail }): ReactNode {
  const { payload, refusal, fixture } = details;
  const { t } = useTranslation();
  const { outbox } = useSession();
  const view = useCompetitionView(tournament);
  const clearedFixtureIds = getClearedFixtureIds(refusal);
  const canOverwrite =
    refusal.code === 'RESULT_CONFLICT' &&
    hasSameTeams(fixture, payload) &&
    findResultBlocker(fixture) === null;

  function resendResult(changes: Partial<ResultPayload['request']>): void {
    enqueueResult(outbox, { ...payload, request: { ...payload.request, ...changes } });
  }

  return (
    <>
      <RefusalBody {...details} view={view} />
      <RefusalFooter payload={payload}>
        {canOverwrite && (
          <Button
            label={t('results.refused.overwrite')}
            onPress={() => resendResult({ baseVersion: fixture.version })}
          />
        )}
        {clearedFixtureIds.length > 0 && (
          <Button
            variant="danger"
            label={t('results.clearing.saveAndClear', { count: clearedFixtureIds.length })}
            onPress={() => resendResult({ clearedFixtureIds })}
          />
        )}
      </RefusalFooter>
    </>
  );
}

function RefusalBody({
  view,
  payload,
  refusal,
  fixtures,
  fixture,
}: RefusalDetails & { view: CompetitionView }): ReactNode {
  const { t } = useTranslation();
  const { teamAId, teamBId, request } = payload;
  const enteredFixture = { ...fixture, teamAId, teamBId, ...toFixtureResult(request.result) };
  const fixtureIds = getClearedFixtureIds(refusal);
  const count = fixtureIds.length;

  return (
    <SheetBody>
      <ResultCard view={view} fixture={enteredFixture} caption={t('results.refused.yours')} />
      {refusal.code === 'RESULT_CONFLICT' && (
        <ResultCard view={view} fixture={fixture} caption={t('results.refused.saved')} />
      )}
      <Notice
        tone="warning"
        message={count > 0 ? t('results.clearing.message', { count }) : describeError(refusal)}
      />
      {count > 0 && <ClearedResultList view={view} fixtures={fixtures} fixtureIds={fixtureIds} />}
    </SheetBody>
  );
}

function RefusalFooter({ payload, children }: { payload: ResultPayload; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  return (
    <SheetFooter>
      {children}
      <Button
        variant="secondary"
        label={t('results.refused.discard')}
        onPress={() => outbox.removeEntry(payload.fixtureId)}
      />
    </SheetFooter>
  );
}
