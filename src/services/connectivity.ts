export interface Connectivity {
  /** Makes no request and never rejects. */
  checkIsOffline(): Promise<boolean>;
}
