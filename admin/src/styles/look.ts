/** Hands the app's look to the style sheets as CSS variables. The system picks light or dark. */

import { PALETTES, RADII, SIZES, SPACING, TYPE_SCALE, type Palette } from '@outage/contract/look';

const ROOT_FONT_SIZE = 16;

const rem = (pixels: number): string => `${pixels / ROOT_FONT_SIZE}rem`;

export function applyLook(): void {
  const set = (name: string, value: string): void =>
    document.documentElement.style.setProperty(`--${name}`, value);

  for (const role of Object.keys(PALETTES.light) as (keyof Palette)[]) {
    set(role, `light-dark(${PALETTES.light[role]}, ${PALETTES.dark[role]})`);
  }
  for (const [group, lengths] of Object.entries({ radius: RADII, space: SPACING, size: SIZES })) {
    for (const [name, pixels] of Object.entries(lengths)) set(`${group}-${name}`, `${pixels}px`);
  }
  for (const [name, { face, size, line, tracking }] of Object.entries(TYPE_SCALE)) {
    const [weight, family] =
      face === 'mono' ? [500, "'JetBrains Mono', monospace"] : [face, 'Manrope, sans-serif'];
    set(`font-${name}`, `${weight} ${rem(size)}/${rem(line)} ${family}`);
    set(`tracking-${name}`, rem(tracking));
  }
}
