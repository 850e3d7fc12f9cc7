import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import {Avatar, ListGroup, ListRow, Notice} from '../../../src/shared/ui';
import {devServer} from '../devServer';
import {useShowError, type SectionProps} from './section';

export function LoginsSection({phoneWindow}: SectionProps): ReactElement {
  const showError = useShowError();
  const logins = useQuery({
    queryKey: ['logins'],
    queryFn: () => devServer.listLogins(),
  });

  async function signIn(email: string): Promise<void> {
    const tokens = await devServer.signIn(email);
    await phoneWindow.preview.services.tokenStorage.save(tokens);
    phoneWindow.location.reload();
  }

  if (!logins.isSuccess) {
    return (
      <Notice
        tone="warning"
        title="Waiting for the dev server"
        message={`${devServer.url} does not answer yet. Its first build takes a minute or two.`}
      />
    );
  }
  return (
    <ListGroup title="Test logins">
      {logins.data.map(({email, displayName, description}) => (
        <ListRow
          key={email}
          leading={<Avatar id={email} name={displayName || email} size={36} />}
          title={email}
          detail={description}
          onPress={() => signIn(email).catch(showError)}
        />
      ))}
    </ListGroup>
  );
}
