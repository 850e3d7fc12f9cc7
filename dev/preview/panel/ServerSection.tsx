import {useQuery} from '@tanstack/react-query';
import dayjs from 'dayjs';
import type {ReactElement} from 'react';

import {ListGroup, ListRow, Text} from '../../../src/shared/ui';
import {devServer} from '../devServer';
import {useShowError, type SectionProps} from './section';

export function ServerSection({phoneWindow}: SectionProps): ReactElement {
  const showError = useShowError();
  const {data: mail} = useQuery({
    queryKey: ['mail'],
    queryFn: () => devServer.getLatestMail(),
  });
  const {data: serverTime} = useQuery({
    queryKey: ['clock'],
    queryFn: () => devServer.getCurrentTime(),
  });

  async function advanceOneDay(): Promise<void> {
    await devServer.advanceDays(1);
    phoneWindow.location.reload();
  }

  return (
    <ListGroup title="Server">
      <ListRow
        icon="email"
        title="Latest e-mail code"
        detail={mail?.to ?? 'None sent yet'}
        trailing={
          <Text variant="heading" color="primaryText" isTabular selectable>
            {mail?.code}
          </Text>
        }
      />
      <ListRow
        icon="calendar-arrow-right"
        tone="accent"
        title="Advance one day"
        detail={serverTime && dayjs(serverTime).format('dddd D MMMM, HH:mm')}
        onPress={() => advanceOneDay().catch(showError)}
      />
    </ListGroup>
  );
}
