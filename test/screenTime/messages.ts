import type { CreatureForm } from '../../src/domain/records';
import type { PickerTexts, ShieldSnapshot } from '../../src/services/screenTime';
import messages from '../fixtures/screen-time/messages.json';

export const PICKER_TEXTS: PickerTexts = messages.pickerTexts;

export const SNAPSHOT: ShieldSnapshot = {
  ...messages.snapshot,
  form: messages.snapshot.form as CreatureForm,
};
