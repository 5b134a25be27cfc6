import { SegmentedControl } from '../../components/SegmentedControl';
import { STANCES } from '../../domain/dailyReset/resetMoves';
import { useTranslator } from '../../hooks/useTranslator';
import { useActions, useAppState } from '../../store/StoreContext';

/** The stored choice between standing and seated. */
export function StanceControl() {
  const { getText } = useTranslator();
  const { setResetStance, reportError } = useActions();
  const stance = useAppState((state) => state.data.settings.resetStance);
  return (
    <SegmentedControl
      label={getText('dailyReset.stance.label')}
      options={STANCES}
      getTitle={(option) => getText(`dailyReset.stance.${option}`)}
      value={stance}
      onChange={(option) => setResetStance(option).catch(reportError)}
    />
  );
}
