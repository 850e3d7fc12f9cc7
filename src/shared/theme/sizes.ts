/** Minimum heights. Controls grow beyond them with the system font size. */
export const sizes = {
  touchTarget: 44,
  iconButton: 40,
  header: 48,
  button: 52,
  field: 56,
  row: 60,
} as const;
