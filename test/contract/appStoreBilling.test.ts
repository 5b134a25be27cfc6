import moduleConfig from '../../modules/app-store-billing/expo-module.config.json';
import { PLAN_IDS } from '../../src/domain/records';
import fixture from '../fixtures/appStoreBilling.json';
import { findAll, getInterfaceBody, getPropertyNames, readSource } from './sourceFiles';

const swiftModule = readSource('modules/app-store-billing/ios/AppStoreBillingModule.swift');
const typeScriptModule = readSource('modules/app-store-billing/src/index.ts');
const declarations = getInterfaceBody(typeScriptModule, 'AppStoreBillingModule');

describe('names shared with the billing module', () => {
  it('links the Swift class', () => {
    expect(swiftModule).toContain(`class ${moduleConfig.apple.modules}: Module`);
  });

  it('requires the module by its Swift name', () => {
    const [moduleName] = findAll(typeScriptModule, /requireNativeModule<\w+>\('(\w+)'\)/g);

    expect(swiftModule).toContain(`Name("${moduleName}")`);
  });

  it('declares the same functions', () => {
    expect(findAll(declarations, /(\w+)\([^)]*\): Promise/g)).toEqual(
      findAll(swiftModule, /Function\("(\w+)"\)/g),
    );
  });

  it('declares the same parameters', () => {
    expect(findAll(declarations, /\(\s*(\w*)[^)]*\): Promise/g)).toEqual(
      findAll(swiftModule, /Function\("\w+"\) \{\s*\((\w*)/g),
    );
  });

  it('declares the same events', () => {
    expect(findAll(declarations, /eventName: '(\w+)'/g)).toEqual(
      findAll(swiftModule, /Event = "(\w+)"/g),
    );
  });
});

describe('the fixture that FixtureTests.swift reads', () => {
  it.each([
    ['NativePlan', fixture.plan],
    ['ActivePurchase', fixture.results.monthly.purchase],
  ])('has the properties of %s', (interfaceName, value) => {
    expect(Object.keys(value)).toEqual(getPropertyNames(typeScriptModule, interfaceName));
  });

  it('has a product for each PlanId', () => {
    expect(Object.keys(fixture.productIds)).toEqual(PLAN_IDS);
  });

  it('has each status that the module declares', () => {
    const failureTypes = findAll(declarations, /NativeResult<([^>]+)>/g).join();

    expect(new Set(fixture.statuses)).toEqual(
      new Set(['ok', ...findAll(failureTypes, /'(\w+)'/g)]),
    );
  });

  it('has the products of the StoreKit configuration', () => {
    const configuration = JSON.parse(readSource('modules/app-store-billing/Products.storekit'));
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
