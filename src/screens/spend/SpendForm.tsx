import { useState } from 'react';

import { InlineNotice } from '../../components/InlineNotice';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { PillButton } from '../../components/PillButton';
import type { SpendState } from '../../domain/limits/spendBlock';
import {
  quoteSpend,
  SPEND_CHOICES,
  type SpendChoice,
  type SpendQuote,
} from '../../domain/wallet/spendQuote';
import { getOpenWindow, MAX_WINDOW_HOURS } from '../../domain/wallet/wallet';
import { useTranslator } from '../../hooks/useTranslator';
import { formatEndTime } from './formatEndTime';
import { SheetTitle } from './SheetTitle';
import { SpendOptions } from './SpendOptions';

interface SpendFormProps extends SpendState {
  now: Date;
  failure: 'saveFailed' | 'unlockFailed' | null;
  /** A confirmed choice that is still in progress, also from a sheet that was closed since. */
  pendingChoice: SpendChoice | null;
  onConfirm: (choice: SpendChoice) => void;
}

const [SHORTEST_CHOICE] = SPEND_CHOICES;

/** Names the limit that capped `choice`, or else the note about refunds. */
function getNoteName(choice: SpendChoice, { minutes, remainingBalance }: SpendQuote) {
  const isCapped = typeof choice === 'number' ? minutes < choice : remainingBalance > 0;
  if (!isCapped) return 'refund';
  return remainingBalance > 0 ? 'windowLimit' : 'balanceLimit';
}

export function SpendForm({
  wallet,
  limits,
  now,
  failure,
  pendingChoice,
  onConfirm,
}: SpendFormProps) {
  const translator = useTranslator();
  const { getText } = translator;
  const [selectedChoice, setChoice] = useState<SpendChoice>(
    wallet.balanceMinutes < SHORTEST_CHOICE ? 'all' : SHORTEST_CHOICE,
  );
  const choice = pendingChoice ?? selectedChoice;
  const quote = quoteSpend({ wallet, limits }, choice, now);
  const mode = getOpenWindow(wallet, now) ? 'extend' : 'open';

  return (
    <>
      <SheetTitle
        title={getText(`spend.${mode}.title`)}
        subtitle={getText('spend.balance', { count: wallet.balanceMinutes })}
      />
      <SpendOptions
        selectedChoice={choice}
        balanceMinutes={wallet.balanceMinutes}
        onSelect={setChoice}
      />
      <ListSection
        footer={getText(`spend.notes.${getNoteName(choice, quote)}`, { hours: MAX_WINDOW_HOURS })}
      >
        <ListRow
          title={getText('spend.endTime')}
          value={formatEndTime(translator, quote.endsAt, now)}
        />
        <ListRow
          title={getText('spend.remainingBalance')}
          value={getText('common.minutes', { minutes: quote.remainingBalance })}
        />
      </ListSection>
      {failure && <InlineNotice message={getText(`spend.failures.${failure}`)} />}
      <PillButton
        title={getText(`spend.${mode}.confirm`, { count: quote.minutes })}
        icon={mode === 'extend' ? 'add' : 'lock-open'}
        isLoading={pendingChoice !== null}
        onPress={() => onConfirm(choice)}
      />
    </>
  );
}
