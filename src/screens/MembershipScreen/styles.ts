import {defineStyles} from '../../shared/theme';

export const useOfferStyles = defineStyles(
  ({colors, formGutter, gutter, isCompact, radii, spacing}) => ({
    // Behind the member card, and outside the scroll view, which would clip the rays.
    rayOrigin: isCompact
      ? {alignSelf: 'flex-end', top: 98, right: 84}
      : {alignSelf: 'center', top: 112},
    navBar: {zIndex: 1, marginBottom: isCompact ? 0 : -spacing.xxl},
    content: {flexGrow: 1},
    hero: {
      flexGrow: 1,
      gap: gutter,
      paddingHorizontal: formGutter,
      paddingBottom: formGutter,
    },
    // A compact screen has the card beside the title, so that the plans stay in view.
    heroHeader: {
      flexGrow: 1,
      flexDirection: isCompact ? 'row-reverse' : 'column',
      alignItems: isCompact ? 'center' : 'stretch',
      gap: isCompact ? spacing.sm : spacing.md,
    },
    heroCard: {
      flexGrow: isCompact ? 0 : 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: isCompact ? spacing.sm : spacing.md,
    },
    heroTitles: {flex: isCompact ? 1 : undefined, gap: spacing.xxs},
    panel: {
      gap: spacing.md,
      paddingHorizontal: formGutter,
      paddingTop: formGutter,
      paddingBottom: spacing.md,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    actions: {gap: spacing.xs, paddingTop: isCompact ? 0 : spacing.xs},
    pinnedAction: {
      paddingHorizontal: formGutter,
      paddingVertical: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.surfaceMuted,
    },
    bottomBar: {backgroundColor: colors.surface},
    terms: {gap: spacing.xxs, paddingHorizontal: isCompact ? 0 : spacing.lg},
    skeleton: {gap: spacing.sm},
    skeletonTerms: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      height: isCompact ? 40 : 104,
    },
    status: {alignItems: 'center', gap: spacing.md},
  }),
);

export const useMemberStyles = defineStyles(
  ({colors, formGutter, gutter, isCompact, radii, spacing}) => ({
    // The bar floats above the content, so that it does not clip the rays.
    navBar: {position: 'absolute', left: 0, zIndex: 1},
    content: {
      flexGrow: 1,
      gap: isCompact ? spacing.lg : spacing.xxxl,
      paddingHorizontal: formGutter,
    },
    summary: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: isCompact ? spacing.xxl : 56,
    },
    card: {alignItems: 'center'},
    titles: {gap: spacing.sm},
    benefits: {
      padding: gutter,
      borderRadius: radii.card,
      backgroundColor: colors.stagePanel,
    },
    action: {
      paddingHorizontal: formGutter,
      paddingTop: isCompact ? spacing.md : spacing.xxl,
      paddingBottom: spacing.md,
    },
  }),
);
