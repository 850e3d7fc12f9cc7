import {useTranslation} from 'react-i18next';
import {useServices} from '../../services';
import {useSnackbar} from '../overlays/Snackbar';

/** Returns a function that opens a URL outside the app, and reports a failure. */
export function useOpenUrl(): (url: string) => void {
  const {t} = useTranslation();
  const {links} = useServices();
  const showSnackbar = useSnackbar();
  return url => {
    links.openUrl(url).catch(() => showSnackbar(t('common.linkFailed')));
  };
}
