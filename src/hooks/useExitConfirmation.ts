import { useServices } from '../services/ServicesContext';
import { useTranslator } from './useTranslator';

/** Returns a function that asks whether to leave `exercise`, and resolves to the answer. */
export function useExitConfirmation(): (exercise: 'dailyReset' | 'workout') => Promise<boolean> {
  const { getText } = useTranslator();
  const { alerts } = useServices();
  return (exercise) =>
    alerts.requestConfirmation({
      title: getText(`${exercise}.exit.title`),
      message: getText(`${exercise}.exit.message`),
      confirmLabel: getText(`${exercise}.exit.confirm`),
      cancelLabel: getText(`${exercise}.exit.cancel`),
    });
}
