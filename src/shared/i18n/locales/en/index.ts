import {categories} from './categories';
import {common} from './common';
import {errors} from './errors';
import {feed} from './feed';
import {guilds} from './guilds';
import {membership} from './membership';
import {navigation} from './navigation';
import {offline} from './offline';
import {profile} from './profile';
import {progress} from './progress';
import {question} from './question';
import {reminder} from './reminder';
import {report} from './report';
import {settings} from './settings';
import {sideMenu} from './sideMenu';
import {signIn} from './signIn';
import {streak} from './streak';
import {tiers} from './tiers';

export const en = {
  categories,
  common,
  errors,
  feed,
  guilds,
  membership,
  navigation,
  offline,
  profile,
  progress,
  question,
  reminder,
  report,
  settings,
  sideMenu,
  signIn,
  streak,
  tiers,
} as const;
