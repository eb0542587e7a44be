import { DEFAULT_SPORT, type Level, LEVELS } from '@cinque/core';
import clsx from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import {
  ANY_LEVEL,
  formatLevelNames,
  formatLevelRange,
  isAnyLevel,
  type LevelRange,
  selectLevel,
} from '../../utils/levelRange';
import { Button } from '../ui/Button';
import { CourtBackdrop } from '../ui/CourtBackdrop';
import { FilterPill } from '../ui/FilterDropdown';
import { PitchCard } from '../ui/PitchCard';
import { Sheet, SheetBody, SheetFooter } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const BAR_BASE_HEIGHT = 32;
const BAR_HEIGHT_PER_LEVEL = 16;

interface LevelRangeProps {
  value: LevelRange;
  onChange: (range: LevelRange) => void;
}

export function LevelFilter({
  value,
  isDisabled,
  onChange,
}: LevelRangeProps & { isDisabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function applyRange(range: LevelRange): void {
    onChange(range);
    sheet.close();
  }

  return (
    <>
      <FilterPill
        label={t('levels.label')}
        text={formatLevelRange(value)}
        isActive={!isAnyLevel(value)}
        isOpen={sheet.props.isOpen}
        isDisabled={isDisabled}
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} title={t('levels.label')} subtitle={t('filters.levelHint')}>
        <LevelRangeForm value={value} onChange={applyRange} />
      </Sheet>
    </>
  );
}

function LevelRangeForm({ value, onChange }: LevelRangeProps): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState(value);
  useAnnouncement(formatLevelRange(range), { isSilentOnMount: true });

  return (
    <>
      <SheetBody>
        <PitchCard className="gap-2 p-4">
          <CourtBackdrop sport={DEFAULT_SPORT} />
          <View accessible>
            <Text variant="title" color="on-dark">
              {formatLevelRange(range)}
            </Text>
            <Text variant="compact" color="pitch-text">
              {formatLevelNames(range)}
            </Text>
          </View>
          <View className="flex-row gap-1.5">
            {LEVELS.map((level) => (
              <LevelBar
                key={level}
                level={level}
                isSelected={level >= range.minLevel && level <= range.maxLevel}
                onPress={() => setRange(selectLevel(range, level))}
              />
            ))}
          </View>
        </PitchCard>
      </SheetBody>
      <SheetFooter>
        <View className="flex-row gap-3">
          <Button variant="secondary" label={t('filters.reset')} onPress={() => onChange(ANY_LEVEL)} />
          <Button label={t('filters.apply')} className="flex-1" onPress={() => onChange(range)} />
        </View>
      </SheetFooter>
    </>
  );
}

function LevelBar({
  level,
  isSelected,
  onPress,
}: {
  level: Level;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${t('levels.number', { level })}, ${t(`levels.level${level}`)}`}
      className="flex-1 justify-end"
      onPress={onPress}
    >
      <View
        className={clsx(
          'items-center justify-end rounded-control pb-2.5',
          isSelected ? 'bg-pitch-highlight' : 'bg-on-dark/15',
        )}
        style={{ height: BAR_BASE_HEIGHT + level * BAR_HEIGHT_PER_LEVEL }}
      >
        <Text variant="section" color={isSelected ? 'on-bright' : 'on-dark'}>
          {level}
        </Text>
      </View>
    </Touchable>
  );
}
