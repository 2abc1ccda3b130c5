/** A file that cannot be imported as a ride. The app translates `code`. */
export class GpxError extends Error {
  /**
   * @param {'tooLarge' | 'unreadable' | 'notGpx' | 'noTrack' | 'noTimes' | 'tooLong' | 'tooFast'
   *   | 'futureDate'} code
   */
  constructor(code, message) {
    super(message);
    this.name = 'GpxError';
    this.code = code;
  }
}
