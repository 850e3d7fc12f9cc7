import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatRating} from '../../../entities/rating';
import type {LeaderboardEntry} from '../../../shared/api';
import {type ColorName, maxFontScales} from '../../../shared/theme';
import {AnimatedNumber} from '../../../shared/ui';

interface EntryRatingProps {
  entry: LeaderboardEntry;
  color?: ColorName;
}

/** Counts to the new value when a live update changes the rating. */
export function EntryRating({entry, color}: EntryRatingProps): ReactElement {
  const {t} = useTranslation();
  return (
    <AnimatedNumber
      value={entry.rating}
      format={rating =>
        formatRating(t, {rating, isProvisional: entry.isProvisional})
      }
      variant="subheading"
      color={color}
      maxFontSizeMultiplier={maxFontScales.large}
    />
  );
}
