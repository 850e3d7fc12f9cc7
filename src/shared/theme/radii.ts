export const radii = {
  tile: 12,
  control: 14,
  button: 16,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;
