/** FFmpeg filter graphs that synthesise the samples' audio. */

export const WAVES_FILTER =
  "anoisesrc=color=pink:seed=1,lowpass=1100,volume='0.5+0.35*sin(1.6*t)':eval=frame"

export const BIRDS_FILTER =
  "aevalsrc='0.12*lt(mod(t,1.44),0.54)*pow(sin(PI*mod(t,0.18)/0.18),4)*sin(2*PI*(2000+3500*mod(t,0.18))*mod(t,0.18))':s=48000[birds];" +
  'anoisesrc=color=brown:seed=2:amplitude=0.12[wind];[birds][wind]amix=normalize=0'

export const FIRE_FILTER =
  "aevalsrc='0.7*gt(random(0),0.9996)*random(0)':s=48000,lowpass=4000[crackle];" +
  'anoisesrc=color=brown:seed=3:amplitude=0.25,lowpass=400[rumble];[crackle][rumble]amix=normalize=0'

const NOTE_SECONDS = 0.3
/** MIDI note numbers of C, G, A minor and F. */
const CHORDS = [
  [60, 64, 67, 72],
  [55, 62, 67, 71],
  [57, 64, 69, 72],
  [53, 60, 65, 69]
]
/** Indexes into a chord. Each pattern is played over all four chords. */
const ARPEGGIO_PATTERNS = [
  [0, 1, 2, 3, 2, 1, 2, 1],
  [0, 2, 3, 2, 1, 3, 2, 3]
]

const notes = ARPEGGIO_PATTERNS.flatMap((pattern) =>
  CHORDS.flatMap((chord) => pattern.map((index) => chord[index]))
)

export const MUSIC_SECONDS = 20

/** A music box that plays arpeggios. */
export function createMusicFilter(): string {
  const sources = notes.map((note, index) => {
    const frequency = 440 * 2 ** ((note - 69) / 12)
    const envelope = '0.2*min(t*200,1)*exp(-3.5*t)'
    const tone = `sin(2*PI*${frequency}*t)+0.3*exp(-4*t)*sin(4*PI*${frequency}*t)`
    const delayMs = Math.round(index * NOTE_SECONDS * 1000)
    return `aevalsrc='${envelope}*(${tone})':d=2,adelay=${delayMs}[note${index}];`
  })
  const labels = notes.map((_, index) => `[note${index}]`)
  return `${sources.join('')}${labels.join('')}amix=inputs=${notes.length}:normalize=0,afade=t=out:st=${MUSIC_SECONDS - 0.5}:d=0.5`
}
