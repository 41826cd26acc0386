/** Returns red, green, blue and alpha, each from 0 to 255, of `#RRGGBB` or `#RRGGBBAA`. */
function parseChannels(color: string): number[] {
  return [...Buffer.from(color.slice(1).padEnd(8, 'F'), 'hex')];
}

/** Returns the opaque colour of `foreground` over `background`. */
export function blendColors(
  foreground: string,
  background: string,
  opacity = parseChannels(foreground)[3] / 255
): string {
  const foregroundChannels = parseChannels(foreground);
  const channels = parseChannels(background)
    .slice(0, 3)
    .map((channel, index) => Math.round(channel + (foregroundChannels[index] - channel) * opacity));
  return `#${Buffer.from(channels).toString('hex')}`;
}

function getLuminance(color: string): number {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the contrast ratio that WCAG 2 defines, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}
