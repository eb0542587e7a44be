import { type Level, LEVELS } from '@cinque/core';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { joinFacts } from '../../utils/text';
import { type ControlProps, Field } from './Field';
import { SegmentedControl } from './SegmentedControl';

const LEVEL_OPTIONS = LEVELS.map((level) => ({ value: level, label: String(level) }));

/** Picks a skill level, under a label that names it: "Level · Regular". Its `FormField` sets `isLabelHidden`. */
export function LevelField(props: ControlProps<Level>): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={joinFacts(props.label, t(`levels.level${props.value}`))}>
      <SegmentedControl {...props} options={LEVEL_OPTIONS} />
    </Field>
  );
}
