export * from './account-service';
export * from './email';
export * from './features';
export * from './purchase-service';
