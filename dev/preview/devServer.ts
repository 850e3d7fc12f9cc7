import {DevServerClient} from '../DevServerClient';
import {getServerUrl} from './address';

export const devServer = new DevServerClient(getServerUrl(location.href));
