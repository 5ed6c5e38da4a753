import type { Edit } from '../../../modules/joiner/src/media/trackBoxes'

/** A range of the presentation timeline that plays one continuous range of a track. */
export interface EditSpan {
  startUs: number
  endUs: number
  /** The packet timestamp, as Mediabunny reports it, that is presented at `startUs`. */
  trackStartUs: number
  /** 1 is normal speed. */
  rate: number
}

/** Returns at least one span. `trackEndUs` is where the track ends on the presentation timeline. */
export function getEditSpans(edits: Edit[], trackEndUs: number): EditSpan[] {
  const spans: EditSpan[] = []
  let startUs = 0
  for (const { durationUs, mediaStartUs, rate } of edits) {
    const endUs = durationUs > 0 ? Math.min(startUs + durationUs, trackEndUs) : trackEndUs
    if (mediaStartUs !== null) spans.push({ startUs, endUs, trackStartUs: mediaStartUs, rate })
    startUs += durationUs
  }
  if (spans.length === 0) return [{ startUs: 0, endUs: trackEndUs, trackStartUs: 0, rate: 1 }]

  // Mediabunny shifts every timestamp by the first edit, provided that it has the normal rate.
  const [first] = spans
  const shiftUs = first.rate === 1 ? first.startUs - first.trackStartUs : 0
  return spans.map((span) => ({ ...span, trackStartUs: span.trackStartUs + shiftUs }))
}

export function toTrackTimeUs(span: EditSpan, timeUs: number): number {
  return span.trackStartUs + (timeUs - span.startUs) * span.rate
}

export function toPresentationTimeUs(span: EditSpan, trackTimeUs: number): number {
  return span.startUs + (trackTimeUs - span.trackStartUs) / span.rate
}
