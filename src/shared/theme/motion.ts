export const motion = {
  /** Milliseconds. */
  durations: {
    press: 80,
    select: 120,
    crossFade: 150,
    shake: 240,
    open: 280,
    stagger: 40,
    draw: 500,
    count: 600,
    sheen: 900,
    confetti: 1200,
    shimmer: 1200,
    shimmerDelay: 200,
  },
  /** Configurations for Reanimated's `withSpring`. */
  springs: {
    page: {mass: 1, stiffness: 260, damping: 32, overshootClamping: true},
    reveal: {mass: 1, stiffness: 320, damping: 18},
    celebration: {mass: 1, stiffness: 180, damping: 12},
    sheet: {mass: 1, stiffness: 300, damping: 34, overshootClamping: true},
  },
  pressedOpacity: 0.6,
} as const;
