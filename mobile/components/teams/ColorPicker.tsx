import { TEAM_COLOR_NAMES, TEAM_COLORS, type TeamColor } from '@cinque/core';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../hooks/useTranslation';
import { selectTextToken } from '../../utils/contrast';
import { type ControlProps, getControlClassName } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function ColorPicker({ value, onChange, label, hasError }: ControlProps<TeamColor>): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const sheet = useDisclosure();
  const options = TEAM_COLOR_NAMES.map((name) => ({
    color: TEAM_COLORS[name],
    name: t(`teamColors.${name}`),
  }));
  const selectedName = options.find(({ color }) => color === value)?.name;

  function selectColor(color: TeamColor): void {
    onChange(color);
    sheet.close();
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${selectedName}`}
        className={clsx(getControlClassName({ hasError }), 'gap-2.5 px-3')}
        onPress={sheet.open}
      >
        <View
          className="size-6 rounded-full border border-foreground/20"
          style={{ backgroundColor: value }}
        />
        <Text variant={isNarrow ? 'compact' : 'input'} className="flex-1">
          {selectedName}
        </Text>
      </Touchable>
      <Sheet {...sheet.props} title={label}>
        <SheetBody>
          <View role="radiogroup" aria-label={label} className="flex-row flex-wrap">
            {options.map(({ color, name }) => (
              <Touchable
                key={color}
                role="radio"
                aria-label={name}
                aria-checked={color === value}
                className="w-[16.6%] items-center py-2"
                onPress={() => selectColor(color)}
              >
                <View
                  className="size-11 items-center justify-center rounded-full border border-foreground/20"
                  style={{ backgroundColor: color }}
                >
                  {color === value && <Icon name="checkmark" size={24} color={selectTextToken(color)} />}
                </View>
              </Touchable>
            ))}
          </View>
        </SheetBody>
      </Sheet>
    </>
  );
}
