import {useSelector} from 'react-redux';

import type {FeedRootState} from '../model/types';

export const useFeedSelector = useSelector.withTypes<FeedRootState>();
