/** A number from 0 up to 1 that depends only on its arguments, so every run shows one sample. */
export function chance(...seeds: number[]): number {
  let state = 0x9e3779b9;
  for (const seed of seeds) {
    state = Math.imul(state ^ seed, 0x85ebca6b);
    state = Math.imul(state ^ (state >>> 15), 0xc2b2ae35);
    state ^= state >>> 13;
  }
  return (state >>> 0) / 2 ** 32;
}

export const pick = <T>(items: readonly T[], roll: number): T =>
  items[Math.floor(roll * items.length)]!;
