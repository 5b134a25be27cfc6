// The Swift tests read the JSON fixtures. `npm run typecheck` compares them with the types here.
import type { ActivePurchase, AppStoreBillingModule } from '../../modules/app-store-billing/src';
import type { PoseFrame, PoseJoint } from '../../src/domain/workout/pose';
import type { Plan } from '../../src/services/billing';
import type {
  AuthorizationRefusal,
  AuthorizationStatus,
  PickerTexts,
  ShieldSnapshot,
  ShieldTexts,
  WidgetSnapshot,
} from '../../src/services/screenTime';
import billing from '../fixtures/appStoreBilling.json';
import poseFrame from '../fixtures/poseFrame.json';
import messages from '../fixtures/screen-time/messages.json';

/** `Type` as TypeScript infers it from a JSON file: without literal types or optional properties. */
type JsonOf<Type> = Type extends string
  ? string
  : Type extends number
    ? number
    : { [Key in keyof Type]-?: JsonOf<Type[Key]> };

/** Rejects a `Fixture` that lacks a property of `Type` or has another. */
type Exact<Type, Fixture> = JsonOf<Type> & Record<Exclude<keyof Fixture, keyof Type>, never>;

type NativeAnswer<Name extends keyof AppStoreBillingModule> = Awaited<
  ReturnType<AppStoreBillingModule[Name]>
>;

const { plan } = billing;
const { purchase } = billing.results.monthly;
const { nose } = poseFrame.joints;
const { snapshot, pickerTexts } = messages;

export const CHECKED_FIXTURES = [
  plan satisfies Exact<Plan, typeof plan>,
  plan satisfies Exact<NativeAnswer<'getPlans'>[number], typeof plan>,
  purchase satisfies Exact<ActivePurchase, typeof purchase>,
  poseFrame satisfies Exact<PoseFrame, typeof poseFrame>,
  nose satisfies Exact<PoseJoint, typeof nose>,
  snapshot satisfies Exact<ShieldSnapshot, typeof snapshot>,
  snapshot.texts satisfies Exact<ShieldTexts, typeof snapshot.texts>,
  snapshot.widget satisfies Exact<WidgetSnapshot, typeof snapshot.widget>,
  pickerTexts satisfies Exact<PickerTexts, typeof pickerTexts>,
];

// A JSON string has no literal type. Each union is listed here, and a test compares the lists.

export const BILLING_STATUSES = Object.keys({
  ok: true,
  cancelled: true,
  pending: true,
  declined: true,
  unverified: true,
  offline: true,
} satisfies Record<
  NativeAnswer<'buyPlan' | 'restorePurchases' | 'getEntitlement'>['status'],
  true
>);

export const AUTHORIZATION_STATUSES = Object.keys({
  notDetermined: true,
  approved: true,
  denied: true,
} satisfies Record<AuthorizationStatus, true>);

export const AUTHORIZATION_REFUSALS = Object.keys({
  declined: true,
  noPasscode: true,
  invalidAccount: true,
  restricted: true,
  offline: true,
  unavailable: true,
} satisfies Record<AuthorizationRefusal, true>);
