export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  iconTile: 29,
  heroIconTile: 80,
  progressBar: 6,
} as const;

function createCorners(borderRadius: number) {
  return { borderRadius, borderCurve: 'continuous' } as const;
}

/** Spread one into a style: `{ ...corners.card }`. */
export const corners = {
  iconTile: createCorners(7),
  listGroup: createCorners(12),
  option: createCorners(16),
  card: createCorners(22),
  pill: createCorners(sizes.button / 2),
};

export const floatingShadow = '0 4px 16px rgba(0, 0, 0, 0.24)';
