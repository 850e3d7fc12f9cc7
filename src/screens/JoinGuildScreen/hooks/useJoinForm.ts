import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useJoinGuild} from '../../../entities/guild';
import {
  describeJoinFailure,
  useGuildNavigation,
  useStrongestCategory,
} from '../../../features/guilds';
import {getErrorCode, type Guild} from '../../../shared/api';
import {
  CODE_LENGTH,
  type FailureDescription,
  useSnackbar,
} from '../../../shared/ui';

interface JoinFormState {
  code: string;
  failure: FailureDescription | null;
  isCodeWrong: boolean;
  canSubmit: boolean;
  isJoining: boolean;
  changeCode: (code: string) => void;
  submitCode: () => void;
}

export function useJoinForm(initialCode = ''): JoinFormState {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const {openGuild} = useGuildNavigation();
  const strongestCategory = useStrongestCategory();
  const joining = useJoinGuild();
  const [code, setCode] = useState(initialCode);
  const isCodeWrong = getErrorCode(joining.error) === 'guild_code_not_found';
  // Sending a wrong code again would only count against the rate limit.
  const canSubmit = code.length === CODE_LENGTH && !isCodeWrong;

  function handleJoined(guild: Guild): void {
    showSnackbar(t('guilds.join.joined', {name: guild.name}));
    openGuild(guild.id, strongestCategory);
  }

  return {
    code,
    failure: joining.error && describeJoinFailure(t, joining.error),
    isCodeWrong,
    canSubmit,
    isJoining: joining.isPending,
    changeCode: newCode => {
      if (!joining.isPending) {
        setCode(newCode);
        joining.reset();
      }
    },
    submitCode: () => {
      if (canSubmit && !joining.isPending) {
        joining.mutate(code, {onSuccess: handleJoined});
      }
    },
  };
}
