import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectSession} from '../../../entities/session';
import {useServices} from '../../../shared/services';
import {defineStyles, motion} from '../../../shared/theme';
import {Button, Notice} from '../../../shared/ui';
import {useSignInWithApple} from '../api/signInMutations';
import {describeAppleFailure} from '../model/signInFailures';

export function SignInOptions({
  onChooseEmail,
}: {
  onChooseEmail: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const {appleSignIn} = useServices();
  const {mutate: signInWithApple, error, isPending} = useSignInWithApple();
  const session = useSelector(selectSession);
  const signOutReason = session.status === 'signedOut' ? session.reason : null;
  return (
    <View style={styles.options}>
      {error && <Notice tone="danger" {...describeAppleFailure(t, error)} />}
      {signOutReason === 'deleted' && !error && (
        <Notice tone="success" title={t('signIn.accountDeleted')} />
      )}
      {signOutReason === 'expired' && !error && (
        <Notice
          tone="primary"
          title={t('signIn.sessionExpired.title')}
          message={t('signIn.sessionExpired.message')}
        />
      )}
      {appleSignIn && (
        <View style={isPending && styles.pending}>
          <appleSignIn.Button onPress={() => signInWithApple(appleSignIn)} />
        </View>
      )}
      <Button
        kind={appleSignIn ? 'secondary' : 'primary'}
        icon="email-outline"
        label={t('signIn.continueWithEmail')}
        isDisabled={isPending}
        onPress={onChooseEmail}
      />
    </View>
  );
}

const useStyleSheet = defineStyles(({isCompact, spacing}) => ({
  options: {gap: isCompact ? spacing.sm : spacing.md},
  pending: {opacity: motion.pressedOpacity, pointerEvents: 'none'},
}));
