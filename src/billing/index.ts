export * from './Billing';
export * from './TrialOnlyBilling';
