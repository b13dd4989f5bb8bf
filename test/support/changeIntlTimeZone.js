/** As on Hermes: Intl reports the new zone while Date keeps the old one. Restore the mocks afterwards. */
export function changeIntlTimeZone(timeZone) {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ locale: 'en-US', timeZone });
}
