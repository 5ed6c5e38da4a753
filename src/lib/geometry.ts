export interface Size {
  width: number
  height: number
}

/** Degrees clockwise. */
export type Rotation = 0 | 90 | 180 | 270

export const MAX_FRAME_EDGE = 1920

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width }
}

export function rotateClockwise(rotation: Rotation): Rotation {
  return ((rotation + 90) % 360) as Rotation
}

/** The output frame for a first clip of `size`: capped, never upscaled, with even edges. */
export function getFrameSize(size: Size): Size {
  const longEdge = Math.max(size.width, size.height)
  const cappedEdge = Math.min(longEdge, MAX_FRAME_EDGE)
  const scaleEdge = (edge: number): number =>
    Math.max(2, 2 * Math.floor((edge * cappedEdge) / longEdge / 2))
  return { width: scaleEdge(size.width), height: scaleEdge(size.height) }
}

/** The largest size with the aspect ratio of `size` inside `frame`, rounded to even edges. */
export function fitSize(size: Size, frame: Size): Size {
  const scale = Math.min(frame.width / size.width, frame.height / size.height)
  const scaleEdge = (edge: number): number => Math.max(2, 2 * Math.round((edge * scale) / 2))
  return { width: scaleEdge(size.width), height: scaleEdge(size.height) }
}
