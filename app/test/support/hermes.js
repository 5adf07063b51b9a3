// Takes from Node what Hermes lacks, so that a use of it fails here as it would on a phone.

delete Array.prototype.toSorted;

// Hermes takes only the names on the system's list. iOS has long listed just one for each zone,
// and any phone lacks the zones that are newer than its system. Montevideo plays such a zone.
const UNLISTED = ['Asia/Kolkata', 'America/Montevideo'];

Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct(Format, [locale, options]) {
    if (UNLISTED.includes(options?.timeZone))
      throw new RangeError('Incorrect timeZone information provided');
    return new Format(locale, options);
  },
});
