import {createRequiredContext} from '../../../shared/context';

export const [OpenSideMenuContext, useOpenSideMenu] = createRequiredContext<
  () => void
>('OpenSideMenuContext');
