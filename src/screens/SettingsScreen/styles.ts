import {defineStyles} from '../../shared/theme';

export const useSettingsStyles = defineStyles(({gutter, radii, spacing}) => ({
  content: {gap: spacing.xl, paddingHorizontal: gutter, paddingTop: spacing.sm},
  profileCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  watermark: {position: 'absolute', right: -12, bottom: -9, opacity: 0.08},
  identity: {flex: 1},
  memberBadge: {alignSelf: 'flex-start', marginTop: 6},
  footer: {alignItems: 'center', gap: 6, paddingVertical: spacing.lg},
}));
