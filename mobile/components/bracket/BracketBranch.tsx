import { type Fixture, type FixtureSide, isFinal } from '@cinque/core';
import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { FixtureProps } from '../competition/FixtureTeams';
import { BracketCard, ByeCard } from './BracketCard';

/** The room for one card at the default text size. A fixed height centres each card on its connector. */
const FEEDER_HEIGHT = 100;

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
  const feederHeight = FEEDER_HEIGHT * Math.max(fontScale, 1);
  return (
    <View className="pb-7">
      <BracketColumns
        left={
          <View className={isFinal(props.fixture) ? 'gap-14' : 'gap-5'}>
            <Feeder {...props} side="A" feeder={feederA} height={feederHeight} />
            <Feeder {...props} side="B" feeder={feederB} height={feederHeight} />
          </View>
        }
        connector={<Connector fixture={props.fixture} inset={feederHeight / 2} />}
        right={<BracketCard {...props} />}
      />
    </View>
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

interface FeederProps extends FixtureProps {
  side: FixtureSide;
  feeder: Fixture | undefined;
  height: number;
}

function Feeder({ feeder, height, ...props }: FeederProps): ReactNode {
  return (
    <View className="justify-center" style={{ height }}>
      {feeder ? <BracketCard view={props.view} fixture={feeder} /> : <ByeCard {...props} />}
    </View>
  );
}

/** A line turns green once a team has come through it. */
function Connector({ fixture: { teamAId, teamBId }, inset }: { fixture: Fixture; inset: number }): ReactNode {
  return (
    <View className="flex-1" style={{ marginVertical: inset }}>
      <View className={clsx('w-4 flex-1 rounded-tr-lg border-r-2 border-t-2', getLineClassName(teamAId))} />
      <View className={clsx('ml-3.5 border-t-2', getLineClassName(teamAId ?? teamBId))} />
      <View className={clsx('w-4 flex-1 rounded-br-lg border-b-2 border-r-2', getLineClassName(teamBId))} />
    </View>
  );
}

function getLineClassName(teamId: string | null): string {
  return teamId === null ? 'border-border-strong' : 'border-success';
}
