function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map(start => parseInt(hexColor.slice(start, start + 2), 16));
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0').toUpperCase();
}

/** Interpolates two #RRGGBB colors in sRGB: ratio 0 is `from`, 1 is `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const toChannels = parseChannels(to);
  const channels = parseChannels(from).map(
    (value, index) => value + ((toChannels[index] ?? value) - value) * ratio,
  );
  return `#${channels.map(formatChannel).join('')}`;
}

/** Appends an opacity between 0 and 1 to a #RRGGBB color. */
export function withOpacity(hexColor: string, opacity: number): string {
  return hexColor + formatChannel(opacity * 255);
}
