import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatShortDate} from '../../../shared/format';
import {toLocalDate, toWallClock, useServerClock} from '../../../shared/time';
import {ListGroup, ListRow} from '../../../shared/ui';

export interface StartDateActions {
  onSelectDate: (startDate: string) => void;
  onOpenDialog: () => void;
}

const quickChoices = [
  {name: 'monthAgo', dayOffset: -30, icon: 'calendar-month'},
  {name: 'twoWeeksAgo', dayOffset: -14, icon: 'calendar-range'},
  {name: 'weekAgo', dayOffset: -7, icon: 'calendar-week'},
  {name: 'tomorrow', dayOffset: 1, icon: 'calendar-arrow-right'},
] as const;

export function StartDateChoices({
  onSelectDate,
  onOpenDialog,
}: StartDateActions): ReactElement {
  const {t} = useTranslation();
  const today = toWallClock(useServerClock().now());
  return (
    <ListGroup isPlain>
      {quickChoices.map(({name, dayOffset, icon}) => {
        const date = toLocalDate(today.add(dayOffset, 'day'));
        return (
          <ListRow
            key={name}
            icon={icon}
            tone="primary"
            title={t(`progress.startDate.${name}`)}
            value={formatShortDate(date)}
            onPress={() => onSelectDate(date)}
          />
        );
      })}
      <ListRow
        icon="calendar-edit"
        tone="accent"
        title={t('progress.startDate.other')}
        onPress={onOpenDialog}
      />
    </ListGroup>
  );
}
