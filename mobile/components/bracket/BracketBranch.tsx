import type { Fixture, FixtureSide } from '@cinque/core';
import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { FixtureProps } from '../competition/FixtureTeams';
import { BracketCard, ByeCard } from './BracketCard';

/** Two feeder cards and their spacing, at the default text size. Equal halves centre each card on its connector. */
const BRANCH_HEIGHT = 232;

interface BracketBranchProps extends FixtureProps {
  /** Undefined for a side that a seed reaches by a bye. */
  feederA: Fixture | undefined;
  feederB: Fixture | undefined;
}

/** A fixture, the two that feed it, and the connectors between them. */
export const BracketBranch = memo(function BracketBranch({
  feederA,
  feederB,
  ...props
}: BracketBranchProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <BracketColumns
      left={
        <View style={{ height: BRANCH_HEIGHT * Math.max(fontScale, 1) }}>
          <Feeder {...props} side="A" feeder={feederA} />
          <Feeder {...props} side="B" feeder={feederB} />
        </View>
      }
      connector={<Connector fixture={props.fixture} />}
      right={<BracketCard {...props} />}
    />
  );
});

interface BracketColumnsProps {
  left?: ReactNode;
  connector?: ReactNode;
  right: ReactNode;
}

export function BracketColumns({ left, connector, right }: BracketColumnsProps): ReactNode {
  return (
    <View className="flex-row">
      <View className="flex-1">{left}</View>
      <View className="w-8">{connector}</View>
      <View className="flex-1 justify-center">{right}</View>
    </View>
  );
}

function Feeder({
  feeder,
  ...props
}: FixtureProps & { side: FixtureSide; feeder: Fixture | undefined }): ReactNode {
  return (
    <View className="flex-1 justify-center">
      {feeder ? <BracketCard view={props.view} fixture={feeder} /> : <ByeCard {...props} />}
    </View>
  );
}

/** A line turns green once a team has come through it. */
function Connector({ fixture: { teamAId, teamBId } }: { fixture: Fixture }): ReactNode {
  return (
    <>
      <View
        className={clsx(
          'absolute left-0 top-1/4 h-1/4 w-4 rounded-tr-lg border-r-2 border-t-2',
          getLineClassName(teamAId),
        )}
      />
      <View
        className={clsx(
          'absolute left-0 top-1/2 h-1/4 w-4 rounded-br-lg border-b-2 border-r-2',
          getLineClassName(teamBId),
        )}
      />
      <View
        className={clsx(
          'absolute left-3.5 right-0 top-1/2 -mt-px border-t-2',
          getLineClassName(teamAId ?? teamBId),
        )}
      />
    </>
  );
}

function getLineClassName(teamId: string | null): string {
  return teamId === null ? 'border-border-strong' : 'border-success';
}
