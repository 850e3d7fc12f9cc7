import type {ReactElement} from 'react';

import type {User} from '../../../shared/api';
import {LevelRing} from '../../../shared/ui';
import {usePhotoUri} from '../api/photoQueries';
import {ANSWERS_PER_LEVEL, countLevelAnswers} from '../model/level';

interface UserLevelRingProps {
  user: User;
  size: number;
}

/** The user's photo inside their level progress, for use on a stage. */
export function UserLevelRing({user, size}: UserLevelRingProps): ReactElement {
  return (
    <LevelRing
      id={user.id}
      name={user.displayName ?? ''}
      imageUri={usePhotoUri(user.id, user.photoId)}
      level={user.level}
      progress={countLevelAnswers(user) / ANSWERS_PER_LEVEL}
      size={size}
    />
  );
}
