import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type StoreProduct = {
  productId: string;
  /** The renewal price, formatted by the store for the user's storefront. */
  displayPrice: string;
  price: number;
  currencyCode: string;
};

export type StorePurchase = {
  store: 'appStore' | 'googlePlay';
  transactionId: string;
  /** Apple's signed transaction or Google's purchase token. */
  receipt: string;
};

export type StorePurchaseResult = {
  status: 'purchased' | 'pending' | 'canceled' | 'alreadyOwned';
  /** Present when `status` is `purchased`. */
  purchase?: StorePurchase;
};

/** The native store module. Codegen requires this interface's name and the default export. */
export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchaseProduct(productId: string, userId: string): Promise<StorePurchaseResult>;
  /** Returns the store account's current and unfinished purchases. Shows no prompt. */
  getPurchases(): Promise<StorePurchase[]>;
  /** Refreshes the device's purchases. Returns false if the user dismisses iOS's password prompt. */
  syncPurchases(): Promise<boolean>;
  /** Marks a purchase as delivered. Until then the App Store reports it at each launch. */
  finishPurchase(transactionId: string): Promise<void>;
  /** Emitted for changes outside `purchaseProduct`, such as an approval, renewal or refund. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
