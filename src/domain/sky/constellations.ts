/**
 * The IAU abbreviations, in the order in which the sky fills. The order is released data: a change
 * would take finished constellations away from users.
 */
// prettier-ignore
export const CONSTELLATION_IDS = [
  'Ari', 'Cas', 'Lyr', 'UMi', 'Cru', 'Cyg', 'CMi', 'Leo', 'Del', 'Gem', 'Tri',
  'Ori', 'Cnc', 'Tau', 'CrB', 'Sco', 'Sge', 'CMa', 'Lib', 'UMa', 'Crv', 'Aql',
  'CVn', 'Peg', 'Com', 'Cap', 'Equ', 'And', 'Vul', 'Vir', 'Sct', 'Aqr', 'Col',
  'Aur', 'TrA', 'Sgr', 'Mus', 'Boo', 'LMi', 'Dra', 'Phe', 'Psc', 'Aps', 'Cep',
  'Tuc', 'Per', 'Cha', 'Lep', 'Dor', 'Her', 'Vol', 'Mon', 'Pyx', 'Cen', 'Lyn',
  'Pav', 'Cir', 'Cet', 'Gru', 'Car', 'Ret', 'Vel', 'For', 'Pup', 'PsA', 'Tel',
  'Oph', 'Mic', 'Ser', 'Sex', 'Crt', 'Ant', 'Hya', 'Cae', 'Cam', 'Scl', 'Lup',
  'Pic', 'Lac', 'Nor', 'CrA', 'Hor', 'Ara', 'Ind', 'Men', 'Hyi', 'Oct', 'Eri',
] as const;

export type ConstellationId = (typeof CONSTELLATION_IDS)[number];

/** A constellation as it is seen from the Earth, with north up and east to the left. */
export interface Figure {
  width: number;
  height: number;
  /** In the order in which they light. `magnitude` is lower for a brighter star. */
  stars: [x: number, y: number, magnitude: number][];
  /** Indexes into `stars`, with `startIndex` below `endIndex`. */
  lines: [startIndex: number, endIndex: number][];
}
