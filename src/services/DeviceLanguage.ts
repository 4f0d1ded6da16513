export interface DeviceLanguage {
  /** Returns a BCP 47 tag, such as `fr-CA`. */
  getLanguageTag(): string;
}
