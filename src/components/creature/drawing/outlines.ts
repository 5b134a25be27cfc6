/** Outlines of the solid parts. Of a symmetric pair, only the left part is listed. */
export const OUTLINES = {
  egg: 'M160 78C196 78 228 140 228 190C228 234 198 262 160 262C122 262 92 234 92 190C92 140 124 78 160 78Z',
  head: 'M160 200C120 200 96 180 96 149C96 122 114 104 134 93C147 86 154 76 153 60C168 65 178 76 180 88C185 85 188 80 188 75C196 83 198 93 197 100C213 111 224 128 224 149C224 180 200 200 160 200Z',
  ear: 'M122 116C96 114 76 92 74 58C106 60 130 80 136 104Z',
  shell:
    'M93 200L112 218L128 207L144 223L160 211L176 223L192 207L208 218L227 200C229 242 198 268 160 268C122 268 91 242 93 200Z',
  torso:
    'M160 186C180 186 190 204 192 224C194 244 180 253 160 253C140 253 126 244 128 224C130 204 140 186 160 186Z',
  arm: 'M130 208a8 8 0 0 1 16 0v27a8 8 0 0 1 -16 0Z',
  leg: 'M136 242a10 10 0 0 1 20 0v20a10 10 0 0 1 -20 0Z',
  tail: 'M184 242C214 254 246 240 248 208C249 196 245 186 238 178C236 192 228 198 218 204C206 211 204 226 186 226Z',
  smallWing: 'M140 222C118 176 78 152 40 156C36 206 78 240 140 222Z',
  largeWing: 'M140 220C116 160 66 116 16 116C8 184 62 236 140 220Z',
  lowerWing: 'M140 222C112 212 66 222 50 268C92 282 128 258 140 222Z',
} as const;

/** Returns the outline of a four-pointed star centered on (`x`, `y`). */
export function createStarOutline(x: number, y: number, radius: number): string {
  const inset = radius * 0.16;
  return [
    `M${x} ${y - radius}`,
    `Q${x + inset} ${y - inset} ${x + radius} ${y}`,
    `Q${x + inset} ${y + inset} ${x} ${y + radius}`,
    `Q${x - inset} ${y + inset} ${x - radius} ${y}`,
    `Q${x - inset} ${y - inset} ${x} ${y - radius}Z`,
  ].join('');
}

export const CROWN_OUTLINES = {
  center: createStarOutline(160, 34, 15),
  sides: createStarOutline(128, 48, 9) + createStarOutline(192, 48, 9),
} as const;
