import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PLAN_IDS } from '../../src/domain/records';
import fixture from '../fixtures/appStoreBilling.json';
import { BILLING_STATUSES } from './typedFixtures';

const CONFIGURATION_PATH = path.join(
  __dirname,
  '../../modules/app-store-billing/Products.storekit',
);

describe('the fixture that FixtureTests.swift reads', () => {
  it('has a product for each PlanId', () => {
    expect(Object.keys(fixture.productIds)).toEqual(PLAN_IDS);
  });

  it('has each status that the module declares', () => {
    expect(fixture.statuses).toEqual(BILLING_STATUSES);
  });

  it('has the products of the StoreKit configuration', () => {
    const configuration = JSON.parse(readFileSync(CONFIGURATION_PATH, 'utf8'));
    const { monthly, yearly, lifetime } = fixture.productIds;

    expect(configuration).toMatchObject({
      products: [{ productID: lifetime, type: 'NonConsumable' }],
      subscriptionGroups: [
        {
          subscriptions: [
            { productID: monthly, recurringSubscriptionPeriod: 'P1M' },
            { productID: yearly, recurringSubscriptionPeriod: 'P1Y' },
          ],
        },
      ],
    });
  });
});
