export const skyColors = {
  star: '#FFF6DC',
  starHalo: 'rgba(255, 210, 122, 0.2)',
  starGlow: 'rgba(255, 200, 100, 0.7)',
  litLine: 'rgba(255, 222, 160, 0.72)',
  unlitStar: 'rgba(255, 255, 255, 0.72)',
  unlitLine: 'rgba(255, 255, 255, 0.4)',
  nebulaCenter: '#F3A6F0',
  nebulaEdge: '#9A6BFF',
} as const;

export const skyGradients = {
  shootingStar: {
    colors: ['rgba(255, 210, 122, 0)', skyColors.star],
    start: { x: 0, y: 0.5 },
    end: { x: 1, y: 0.5 },
  },
} as const;
