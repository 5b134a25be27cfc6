import { useState } from 'react';

import { InlineNotice } from '../../components/InlineNotice';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { PillButton } from '../../components/PillButton';
import { getRemainingDailyMinutes } from '../../domain/limits/dayUsage';
import type { SpendState } from '../../domain/limits/spendBlock';
import { subtractMinutes } from '../../domain/wallet/minutes';
import { quoteSpend, SPEND_CHOICES, type SpendChoice } from '../../domain/wallet/spendQuote';
import { getOpenWindow, MAX_WINDOW_HOURS } from '../../domain/wallet/wallet';
import { useTranslator } from '../../hooks/useTranslator';
import { formatDuration, MIN_MINUTES_WITH_HOURS } from '../../i18n/timeTexts';
import { formatEndTime } from './formatEndTime';
import { SheetTitle } from './SheetTitle';
import { SpendOptions } from './SpendOptions';

interface SpendFormProps {
  state: SpendState;
  now: Date;
  failure: 'saveFailed' | 'unlockFailed' | null;
  /** The exception, or a confirmed choice that is in progress, also from a sheet closed since. */
  fixedChoice: SpendChoice | null;
  isPending: boolean;
  onConfirm: (choice: SpendChoice) => void;
}

const [SHORTEST_CHOICE] = SPEND_CHOICES;

export function SpendForm({
  state,
  now,
  failure,
  fixedChoice,
  isPending,
  onConfirm,
}: SpendFormProps) {
  const translator = useTranslator();
  const { getText } = translator;
  const { wallet, limits } = state;
  const { balanceMinutes } = wallet;
  const [selectedChoice, setChoice] = useState<SpendChoice | null>(null);
  // The default follows the balance, so that claiming steps does not turn "All 2" into "All 42".
  const defaultChoice = balanceMinutes < SHORTEST_CHOICE ? 'all' : SHORTEST_CHOICE;
  const choice = fixedChoice ?? selectedChoice ?? defaultChoice;
  const isException = choice === 'exception';
  const quote = quoteSpend(state, choice, now);
  const mode = getOpenWindow(wallet, now) ? 'extend' : 'open';
  const noteName = isException ? 'exception' : (quote.cap ?? 'refund');
  const balanceKey =
    balanceMinutes < MIN_MINUTES_WITH_HOURS ? 'spend.balance' : 'spend.largeBalance';

  return (
    <>
      <SheetTitle
        title={getText(`spend.${isException ? 'exception' : mode}.title`)}
        subtitle={getText(balanceKey, {
          count: balanceMinutes,
          duration: formatDuration(translator, balanceMinutes),
        })}
      />
      {!isException && (
        <SpendOptions
          selectedChoice={choice}
          balanceMinutes={balanceMinutes}
          onSelect={setChoice}
        />
      )}
      <ListSection footer={getText(`spend.notes.${noteName}`, { hours: MAX_WINDOW_HOURS })}>
        <ListRow
          title={getText('spend.endTime')}
          value={formatEndTime(translator, quote.endsAt, now)}
        />
        <ListRow
          title={getText('spend.remainingBalance')}
          value={getText('common.minutes', { minutes: quote.remainingBalance })}
        />
        {limits.rules.dailyLimitMinutes !== null && !isException && (
          <ListRow
            title={getText('spend.remainingToday')}
            value={formatDuration(
              translator,
              subtractMinutes(getRemainingDailyMinutes(limits, now), quote.minutes),
            )}
          />
        )}
      </ListSection>
      {failure && <InlineNotice message={getText(`spend.failures.${failure}`)} />}
      <PillButton
        title={getText(`spend.${mode}.confirm`, { count: quote.minutes })}
        icon={mode === 'extend' ? 'add' : 'lock-open'}
        isLoading={isPending}
        onPress={() => onConfirm(choice)}
      />
    </>
  );
}
