import {writeSprites} from './sprites';

writeSprites();
