export const PROPERTY_PARAMETERS = {
  seed: Number(process.env.PROPERTY_SEED ?? 20_270_109),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 25),
};
