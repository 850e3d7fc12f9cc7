// Reanimated registers these matchers but publishes no types for them.
declare namespace jest {
  interface Matchers<R> {
    toHaveAnimatedStyle(style: Record<string, unknown>): R;
    toHaveAnimatedProps(props: Record<string, unknown>): R;
  }
}
