import type { StoreServices } from '../services/services';

/** Resolves to whether `operation` succeeded. A failure is logged under `operationName`. */
export async function tryOperation(
  { operatingSystem }: Pick<StoreServices, 'operatingSystem'>,
  operationName: string,
  operation: () => Promise<unknown>,
): Promise<boolean> {
  try {
    await operation();
    return true;
  } catch (error) {
    operatingSystem.logError(operationName, error);
    return false;
  }
}
