import { useEffect, useState } from 'react';

import {
  getGreeting,
  isDozeTime,
  listTapReplies,
  type CreatureLine,
} from '../../domain/creature/speech';
import { countEarnedStars } from '../../domain/sky/sky';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useVisibleInterval } from '../../hooks/useVisibleInterval';
import { useServices } from '../../services/ServicesContext';
import { useAppState } from '../../store/StoreContext';

interface Utterance {
  line: CreatureLine;
  isReply: boolean;
}

const UTTERANCE_DURATION_MS = 4_000;
const DOZE_CHECK_INTERVAL_MS = 60_000;

function createGreeting(now: Date): Utterance | null {
  const line = getGreeting(now);
  return line && { line, isReply: false };
}

/** What the creature on Home says and whether it dozes. It wakes while it speaks. */
export function useCreatureBehavior() {
  const { clock, haptics, lifecycle } = useServices();
  const isVisible = useIsScreenVisible();
  const creature = useAppState(({ data }) => data.creature);
  const wallet = useAppState(({ data }) => data.wallet);
  const ledger = useAppState(({ data }) => data.ledger);
  const [utterance, setUtterance] = useState(() => createGreeting(clock.getCurrentTime()));
  const [isLate, setIsLate] = useState(() => isDozeTime(clock.getCurrentTime()));
  const [tapCount, setTapCount] = useState(0);

  useVisibleInterval(() => setIsLate(isDozeTime(clock.getCurrentTime())), DOZE_CHECK_INTERVAL_MS);

  // A system prompt makes the app inactive, which is not an absence.
  useEffect(() => {
    let hasLeft = false;
    return lifecycle.addStateListener((state) => {
      if (state === 'active' && hasLeft) setUtterance(createGreeting(clock.getCurrentTime()));
      if (state !== 'inactive') hasLeft = state === 'background';
    });
  }, [clock, lifecycle]);

  const starCount = countEarnedStars(creature.light);
  const [announcedStarCount, setAnnouncedStarCount] = useState(starCount);
  if (starCount > announcedStarCount) {
    setAnnouncedStarCount(starCount);
    setUtterance({ line: 'newStar', isReply: false });
  }

  useEffect(() => {
    if (!utterance || !isVisible) return;
    return clock.startTimer(() => setUtterance(null), UTTERANCE_DURATION_MS);
  }, [clock, isVisible, utterance]);

  function handleTap(): void {
    const replies = listTapReplies({ creature, wallet, ledger }, clock.getCurrentTime());
    const line = replies[tapCount % replies.length];
    haptics.playHaptic('press');
    setTapCount(tapCount + 1);
    if (line) setUtterance({ line, isReply: true });
  }

  return { utterance, isDozing: isLate && !utterance, tapCount, handleTap };
}
