// The small things that the app asks of the device.

export interface SecretStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface SystemApps {
  openSettings(): Promise<void>;
  /** Hands an address, such as `tel:911`, to the app that opens it. */
  open(url: string): Promise<void>;
  /** Opens the share sheet. */
  share(message: string): Promise<void>;
}

export interface CrashReporter {
  report(error: Error): void;
}

export interface InAppBrowser {
  /** A page that goes here closes the browser, and she is back in the app. */
  returnUrl: string;
  /** Resolves to the link that brought her back, or null if she closed it. */
  visit(url: string): Promise<string | null>;
}
