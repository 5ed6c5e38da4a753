// Every generated frame is a grid of 8 x 6 cells in one background color. The top left cell is
// white, which shows the orientation. The last two rows hold the frame index as 16 black or white
// cells, least significant bit first.

export const COLUMN_COUNT = 8
export const ROW_COUNT = 6
const FIRST_INDEX_ROW = 4

/** An FFmpeg filter that draws the marker and the index on a frame of one pixel per cell. */
export function getPatternFilter(): string {
  const bit = `mod(floor(N/pow(2,X+${COLUMN_COUNT}*(Y-${FIRST_INDEX_ROW}))),2)`
  const planes = ['r', 'g', 'b'].map(
    (plane) => `${plane}='if(gte(Y,${FIRST_INDEX_ROW}),255*${bit},if(X+Y,${plane}(X,Y),255))'`
  )
  return `format=gbrp,geq=${planes.join(':')}`
}

/** `cells` holds one gray value per cell, row by row. */
export function decodeFrameIndex(cells: Uint8Array): number {
  return cells
    .subarray(FIRST_INDEX_ROW * COLUMN_COUNT)
    .reduce((index, gray, bit) => (gray > 127 ? index + 2 ** bit : index), 0)
}
