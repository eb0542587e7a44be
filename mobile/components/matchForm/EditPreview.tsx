import { isSameMinute } from 'date-fns/isSameMinute';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateTime, toInstant } from '../../utils/dates';
import type { MatchForm } from '../../utils/matchForm';
import { formatMatchTime, getMatchTitle } from '../../utils/matchTexts';
import { joinFacts } from '../../utils/text';
import type { MatchProps } from '../matches/matchProps';
import { DateTile } from '../ui/DateTile';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { PreviewCard } from './PreviewCard';

/** The match with the form's values, and the changes that its players will be told about. */
export function EditPreview({ match, control }: MatchProps & Pick<MatchForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [title, sport, date, time, durationMinutes, selectedVenue] = useWatch({
    control,
    name: ['title', 'sport', 'date', 'time', 'durationMinutes', 'venue'],
  });
  const venue = selectedVenue ?? match.venue;
  const startsAt = toInstant({ date, time }, venue.timeZone);
  const previousFacts = joinFacts(
    !isSameMinute(startsAt, match.startsAt) && formatDateTime(match.startsAt, match.venue.timeZone, now),
    venue.id !== match.venue.id && match.venue.name,
  );

  return (
    <PreviewCard
      sport={sport}
      leading={<DateTile date={date} />}
      title={getMatchTitle({ title: title.trim(), sport })}
      subtitle={formatMatchTime({ startsAt, durationMinutes, venue }, now)}
    >
      {previousFacts !== '' && (
        <View className="flex-row items-center gap-2 border-t border-on-dark/10 pt-3">
          <Icon name="notifications" size={16} color="gold" />
          <Text variant="meta" color="on-dark" className="flex-1">
            {t('matchForm.changeNote', { previousFacts })}
          </Text>
        </View>
      )}
    </PreviewCard>
  );
}
