import type { Size } from '../../../src/lib/geometry'

/** An sRGB canvas in main memory. Drawing a video frame on it tone-maps HDR. */
export function createCanvasContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    alpha: false,
    willReadFrequently: true
  })
  if (!context) throw new Error(`no 2D context for a ${width}x${height} canvas`)
  context.imageSmoothingQuality = 'medium'
  return context
}
