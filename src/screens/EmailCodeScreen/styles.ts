import {defineStyles} from '../../shared/theme';

export const useStyleSheet = defineStyles(({spacing}) => ({
  notice: {marginTop: spacing.md},
}));
