import {defineStyles} from '../../shared/theme';

export const useEmailCodeStyles = defineStyles(({spacing}) => ({
  notice: {marginTop: spacing.md},
}));
