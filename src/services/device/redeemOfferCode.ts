import type { AppStoreBillingModule } from '../../../modules/app-store-billing/src';
import type { Lifecycle } from '../operatingSystem';
import type { Services } from '../services';

const REDEMPTION_URL = 'https://apps.apple.com/redeem?ctx=offercodes';
/** How long StoreKit may take to deliver the transaction after the user returns to the app. */
const TRANSACTION_TIMEOUT_MS = 5000;

function waitForNextActivation(lifecycle: Lifecycle): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = lifecycle.addStateListener((state) => {
      if (state !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Opens the App Store's redemption page for `code`, or Apple's sheet when the app has no App Store
 * id. Neither reports a result, so this resolves after the user returns, to whether a transaction
 * arrived.
 */
export async function redeemOfferCode(
  code: string,
  appStore: AppStoreBillingModule,
  { clock, lifecycle, operatingSystem }: Pick<Services, 'clock' | 'lifecycle' | 'operatingSystem'>,
): Promise<boolean> {
  const appStoreId = await appStore.getAppStoreId();

  let resolveOutcome: (hasTransaction: boolean) => void;
  const outcome = new Promise<boolean>((resolve) => (resolveOutcome = resolve));
  const subscription = appStore.addListener('onTransactionUpdate', () => resolveOutcome(true));

  try {
    if (appStoreId === null) {
      await appStore.presentCodeSheet();
      if (lifecycle.getState() !== 'active') await waitForNextActivation(lifecycle);
    } else {
      const url = `${REDEMPTION_URL}&id=${appStoreId}&code=${encodeURIComponent(code)}`;
      await Promise.all([waitForNextActivation(lifecycle), operatingSystem.openUrl(url)]);
    }
    const cancelTimeout = clock.startTimer(() => resolveOutcome(false), TRANSACTION_TIMEOUT_MS);
    return await outcome.finally(cancelTimeout);
  } finally {
    subscription.remove();
  }
}
