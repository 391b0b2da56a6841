const ASSUMED_LAST_DURATION_MS = 60 * 60 * 1000;

/**
 * One channel's programmes within a time window. A programme without a stop
 * time lasts until the next one starts, in whatever order the guide lists them.
 * Of those outside the window, only the nearest on each side is remembered.
 */
export class Schedule {
  programmes = [];
  hasOpenProgramme = false;
  latestEarlierStart = -Infinity;
  /** The programme at `latestEarlierStart`, when it has no stop time. */
  earlierOpenProgramme = null;
  firstLaterStart = Infinity;

  constructor(channelTvgId, fromMs, toMs) {
    this.channelTvgId = channelTvgId;
    this.fromMs = fromMs;
    this.toMs = toMs;
  }

  /**
   * @param {number} start
   * @param {number | null} stop
   * @returns {object | null} The programme for the caller to add its text to; null when it is not kept.
   */
  addProgramme(start, stop) {
    if (start >= this.toMs) {
      this.firstLaterStart = Math.min(this.firstLaterStart, start);
      return null;
    }
    const isEarlier = start < this.fromMs;
    if (isEarlier && start > this.latestEarlierStart) {
      this.latestEarlierStart = start;
      this.earlierOpenProgramme = null;
    }
    const isOpen = stop === null;
    if (isOpen ? start < this.latestEarlierStart : stop <= this.fromMs) {
      return null;
    }

    const {channelTvgId} = this;
    const programme = {channelTvgId, start, stop, title: '', desc: null};
    this.hasOpenProgramme ||= isOpen;
    if (isOpen && isEarlier) {
      this.earlierOpenProgramme = programme;
    } else {
      this.programmes.push(programme);
    }
    return programme;
  }

  /** @returns {object[]} The programmes that overlap the window, each with a stop time. */
  finish() {
    if (!this.hasOpenProgramme) {
      return this.programmes;
    }
    const programmes = [this.earlierOpenProgramme, ...this.programmes]
      .filter(Boolean)
      .sort((a, b) => a.start - b.start);
    let nextStart = this.firstLaterStart;
    for (let index = programmes.length - 1; index >= 0; index -= 1) {
      const programme = programmes[index];
      if (programmes[index + 1]?.start > programme.start) {
        nextStart = programmes[index + 1].start;
      }
      programme.stop ??=
        nextStart === Infinity
          ? programme.start + ASSUMED_LAST_DURATION_MS
          : nextStart;
    }
    return programmes.filter(({stop}) => stop > this.fromMs);
  }
}
