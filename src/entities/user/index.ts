export {usePhotoUri} from './api/photoQueries';
export * from './api/userQueries';
export {useTimezoneSync} from './model/useTimezoneSync';
export {
  ANSWERS_PER_LEVEL,
  countLevelAnswers,
  describeNextLevel,
} from './model/level';
export {UserAvatar} from './ui/UserAvatar';
export {UserLevelRing} from './ui/UserLevelRing';
