import type { MatchParticipant } from '@cinque/core';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { formatPlayerSkill, getParticipantName } from '../../utils/matchTexts';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet, SheetBody } from '../ui/Sheet';
import type { MatchSheetProps } from './matchProps';
import { ParticipantAvatar } from './ParticipantAvatar';
import { SideCards } from './SideCards';

interface ParticipantPickerSheetProps extends MatchSheetProps {
  title: string;
  subtitle: string;
  /** Stands for the action of a press on a row. */
  icon: IconName;
  participants: MatchParticipant[];
  onSelect: (participant: MatchParticipant) => void;
}

/** Picks one of `participants`. Choosing one closes the sheet. */
export function ParticipantPickerSheet({
  match,
  icon,
  participants,
  onSelect,
  ...sheetProps
}: ParticipantPickerSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps}>
      <SheetBody>
        <SideCards
          match={match}
          participants={participants}
          renderRow={(participant) => (
            <ListRow
              key={participant.id}
              title={getParticipantName(participant)}
              subtitle={participant.user ? formatPlayerSkill(participant.user) : t('matchPlayers.guest')}
              leading={<ParticipantAvatar participant={participant} />}
              trailing={<Icon name={icon} color="primary-text" />}
              onPress={() => {
                sheetProps.onClose();
                onSelect(participant);
              }}
            />
          )}
        />
      </SheetBody>
    </Sheet>
  );
}
